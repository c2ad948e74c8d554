"""The six kinds of sample task."""

from dataclasses import dataclass

from dev.seed import drawings
from dev.seed.drawings import Scene
from tsuide.tasks.models import TaskCategory


@dataclass(frozen=True)
class SampleManual:
    title: str
    category: TaskCategory
    minute_choices: tuple[int, ...]
    min_photos: int
    steps: tuple[tuple[str, Scene | None], ...]


ARRIVAL_STEP = (
    "建物名を確認し、エントランスの全体が入るように撮影します。",
    drawings.draw_entrance,
)

SAMPLE_MANUALS = (
    SampleManual(
        "共用灯の点灯チェック",
        TaskCategory.LIGHT_CHECK,
        (5, 10, 15),
        2,
        (
            ARRIVAL_STEP,
            (
                "最上階から順に廊下を歩き、切れている・点滅している電球がないか確認します。",
                drawings.draw_corridor_lights,
            ),
            ("階段と踊り場の照明を確認します。", drawings.draw_stairs),
            ("切れた電球があれば、場所がわかるように撮影します。交換は不要です。", None),
        ),
    ),
    SampleManual(
        "アパートの巡回点検",
        TaskCategory.INSPECTION,
        (10, 15, 20),
        3,
        (
            ARRIVAL_STEP,
            ("集合ポストに破損やチラシのあふれがないか確認します。", drawings.draw_mailboxes),
            (
                "消火器の使用期限と、掲示板の貼り紙を確認して撮影します。",
                drawings.draw_extinguisher,
            ),
            ("廊下と階段に、通行をさまたげる私物がないか確認します。", drawings.draw_stairs),
        ),
    ),
    SampleManual(
        "駐車場の掃き掃除",
        TaskCategory.SWEEPING,
        (10, 15, 20),
        2,
        (
            ("作業前の駐車場を、全体が入るように撮影します。", None),
            ("落ち葉やごみを掃き集めます。車には触れないでください。", drawings.draw_sweeping),
            ("集めたごみを袋に入れ、敷地内のごみ置き場に出します。", drawings.draw_bins),
            ("作業前と同じ位置から撮影します。", None),
        ),
    ),
    SampleManual(
        "共用部の掃き・拭き掃除",
        TaskCategory.CLEANING,
        (20, 30, 45),
        4,
        (
            ARRIVAL_STEP,
            ("上の階から順に、廊下と階段を掃きます。", drawings.draw_stairs),
            ("エントランスのガラスと手すりを水拭きします。", drawings.draw_wiping),
            ("集合ポストの表面を拭き、落ちているチラシを回収します。", drawings.draw_mailboxes),
            ("道具を元の場所に戻し、清掃した場所を撮影します。", None),
        ),
    ),
    SampleManual(
        "ごみ置き場の整理",
        TaskCategory.CLEANING,
        (10, 15),
        2,
        (
            ("作業前のごみ置き場を撮影します。", drawings.draw_bins),
            ("散らばったごみを拾い、分別ごとの容器に戻します。", None),
            ("床を掃いて、作業後の様子を撮影します。", drawings.draw_sweeping),
        ),
    ),
    SampleManual(
        "掲示板とポストの確認",
        TaskCategory.OTHER,
        (5, 10),
        2,
        (
            ARRIVAL_STEP,
            ("期限の過ぎた貼り紙を外し、掲示板の全体を撮影します。", drawings.draw_extinguisher),
            (
                "空室のポストからチラシを取り除きます。郵便物には触れないでください。",
                drawings.draw_mailboxes,
            ),
        ),
    ),
)
