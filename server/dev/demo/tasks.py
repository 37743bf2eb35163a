from dev.demo.fixtures import DEALS, PHRASES, PROPERTIES, Fixture, load_data
from dev.demo.history import History, build_record_id
from fanlight.models.synced import TableName
from fanlight.models.task import LinkType
from fanlight.services.rows import Row


class TaskFixture(Fixture):
    title: str
    agent: str
    day: int | None = None
    time: str = "17:00"
    link: tuple[LinkType, str] | None = None
    done: bool = False


def add_tasks(history: History) -> None:
    fixed_tasks = [
        TaskFixture(agent=agent, **fields)
        for agent, tasks in load_data("tasks").items()
        for fields in tasks
    ]
    for index, task in enumerate(fixed_tasks + list_completed_deal_tasks()):
        add_task(history, task, key=f"task/{index}")


def list_completed_deal_tasks() -> list[TaskFixture]:
    return [
        TaskFixture(
            title=title,
            agent=deal.agent,
            day=day,
            time="18:00",
            link=(LinkType.DEAL, deal.key),
            done=True,
        )
        for deal in DEALS
        for stage, day in deal.stage_days.items()
        if (title := PHRASES["stage_tasks"][PROPERTIES[deal.address].kind].get(stage))
    ]


def add_task(history: History, task: TaskFixture, *, key: str) -> None:
    fields: Row = {"title": task.title, "done": task.done}
    if task.link:
        link_type, link_key = task.link
        fields |= {"link_type": link_type, "link_id": build_record_id(link_key)}
    if task.day is not None:
        fields["due_at"] = history.get_time(task.day, task.time)
    if task.done:
        fields["done_at"] = min(fields["due_at"], history.now)
    created_at = history.get_time(min(task.day or 0, -1), "16:00")
    history.write_record(TableName.TASKS, key, fields, author=task.agent, at=created_at)
