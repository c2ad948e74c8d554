"""Sample tasks in real neighbourhoods. The buildings and their block numbers are invented."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import cos, pi, sin
from random import Random
from uuid import UUID, uuid4

from dev.seed.drawings import Scene
from dev.seed.manuals import SAMPLE_MANUALS, SampleManual
from tsuide.tasks.models import StoredManualStep, Task, TaskStatus

YEN_PER_MINUTE = 25
BASE_REWARD_YEN = 150
BUILDING_PATTERNS = ("メゾン{}", "コーポ{}", "{}ハイツ", "パレス{}", "{}レジデンス", "グリーン{}")


@dataclass(frozen=True)
class Neighbourhood:
    municipality: str
    town: str
    lat: float
    lng: float
    task_count: int


NEIGHBOURHOODS = (
    Neighbourhood("東京都千代田区", "丸の内", 35.6812, 139.7650, 10),
    Neighbourhood("東京都中央区", "八重洲", 35.6800, 139.7705, 8),
    Neighbourhood("東京都中央区", "日本橋", 35.6830, 139.7750, 14),
    Neighbourhood("東京都中央区", "京橋", 35.6760, 139.7700, 10),
    Neighbourhood("東京都千代田区", "内神田", 35.6905, 139.7675, 14),
    Neighbourhood("東京都新宿区", "西新宿", 35.6915, 139.6950, 22),
    Neighbourhood("東京都渋谷区", "桜丘町", 35.6560, 139.7005, 18),
    Neighbourhood("東京都渋谷区", "恵比寿", 35.6460, 139.7140, 22),
    Neighbourhood("東京都中野区", "中野", 35.7050, 139.6670, 22),
    Neighbourhood("東京都豊島区", "南池袋", 35.7265, 139.7130, 20),
    Neighbourhood("東京都台東区", "東上野", 35.7115, 139.7805, 18),
    Neighbourhood("東京都墨田区", "錦糸", 35.6985, 139.8135, 16),
    Neighbourhood("東京都世田谷区", "三軒茶屋", 35.6415, 139.6690, 20),
    Neighbourhood("東京都武蔵野市", "吉祥寺本町", 35.7055, 139.5770, 16),
    Neighbourhood("大阪府大阪市北区", "梅田", 34.7005, 135.4965, 20),
    Neighbourhood("大阪府大阪市中央区", "難波", 34.6665, 135.5005, 18),
    Neighbourhood("大阪府大阪市天王寺区", "堀越町", 34.6495, 135.5135, 16),
    Neighbourhood("大阪府大阪市都島区", "東野田町", 34.6980, 135.5325, 16),
)


class TaskGenerator:
    def __init__(self, operator_id: UUID, image_paths: dict[Scene, str]) -> None:
        self.operator_id = operator_id
        self.image_paths = image_paths
        self.random = Random(1)

    def build_manual_steps(self, manual: SampleManual) -> list[StoredManualStep]:
        return [
            {"order": order, "text": text, "image_path": self.image_paths[scene] if scene else None}
            for order, (text, scene) in enumerate(manual.steps, start=1)
        ]

    def build_task(
        self, neighbourhood: Neighbourhood, manual: SampleManual, created_at: datetime
    ) -> Task:
        random = self.random
        building = random.choice(BUILDING_PATTERNS).format(neighbourhood.town)
        block = f"{random.randint(1, 3)}-{random.randint(1, 20)}-{random.randint(1, 15)}"
        minutes = random.choice(manual.minute_choices)
        angle, offset_degrees = random.uniform(0, 2 * pi), random.uniform(0.001, 0.005)
        return Task(
            id=uuid4(),
            operator_id=self.operator_id,
            title=manual.title,
            category=manual.category,
            address=f"{neighbourhood.municipality}{neighbourhood.town}{block} {building}",
            lat=round(neighbourhood.lat + offset_degrees * sin(angle), 6),
            lng=round(neighbourhood.lng + offset_degrees * cos(angle), 6),
            est_minutes=minutes,
            reward_yen=round(
                BASE_REWARD_YEN + minutes * YEN_PER_MINUTE + random.randint(0, 100), -1
            ),
            min_photos=manual.min_photos,
            manual_steps=self.build_manual_steps(manual),
            access_notes=f"オートロックの暗証番号は {random.randint(1000, 9999)} です。",
            available_from=created_at,
            available_until=created_at + timedelta(days=365),
            status=TaskStatus.OPEN,
            created_at=created_at,
        )

    def build_map_tasks(self, now: datetime) -> list[Task]:
        return [
            self.build_task(
                neighbourhood,
                self.random.choice(SAMPLE_MANUALS),
                now - timedelta(minutes=self.random.randint(60, 7200)),
            )
            for neighbourhood in NEIGHBOURHOODS
            for _ in range(neighbourhood.task_count)
        ]
