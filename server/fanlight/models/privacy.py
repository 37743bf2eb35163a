from datetime import datetime
from uuid import UUID

from pydantic import BaseModel


class ErasureResult(BaseModel):
    person_id: UUID
    erased_at: datetime
