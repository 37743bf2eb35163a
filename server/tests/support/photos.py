from io import BytesIO

from PIL import Image

from tests.support.api_client import generate_id


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(size=(40, 30), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "navy"), image_format, **options)


def build_png(mode, color, size=(8, 8)):
    return encode_image(Image.new(mode, size, color), "PNG")


class Gallery:
    """The photos of one property, as one client sees them."""

    def __init__(self, client, property_id):
        self.client = client
        self.property_id = property_id

    async def post_photo(self, content=None, **fields):
        return await self.client.post(
            f"/properties/{self.property_id}/photos",
            data={"photo_id": generate_id(), "device_id": self.client.device_id, **fields},
            files={"file": ("photo.jpg", build_image() if content is None else content)},
        )

    async def add_photo(self, content=None, **fields):
        return (await self.post_photo(content, **fields)).raise_for_status().json()

    async def add_photos(self, count):
        return [await self.add_photo() for _ in range(count)]

    async def download_image(self, photo, size="full"):
        response = await self.client.get(f"/photos/{photo['id']}", params={"size": size})
        return Image.open(BytesIO(response.raise_for_status().content))
