"""Terms that distinguish the forms of one food."""

RELATED_TERMS = {
    "diet": ("unsweetened", "light", "lowsugar"),
    "unsweetened": ("diet", "lowsugar"),
    "no:sugar": ("unsweetened", "diet"),
    "lowsugar": ("light",),
    "light": ("lowsugar", "diet"),
    "uncooked": ("dry", "raw", "dried"),
    "dry": ("dried", "uncooked"),
    "dried": ("dry",),
    "dehydrated": ("dry", "dried"),
    "nonfat": ("lowfat",),
    "wholegrain": ("wholewheat",),
    "wholewheat": ("wholegrain", "wheat"),
    "frosted": ("icing", "iced"),
    "icing": ("iced", "frosted"),
    "caffeine": ("caffeinated",),
    "powder": ("powdered",),
    "powdered": ("powder",),
    "breaded": ("coated",),
    "cheesy": ("cheese",),
    "fruity": ("fruit",),
    "meaty": ("meat",),
}
"""A term in the input also matches these terms of a name, less strongly."""

LOW_CARB_TERMS = frozenset({
    "almondflour", "cauliflowercrust", "coconutflour", "flourless", "konjac", "lowcarb",
})  # fmt: skip
"""Each removes most of the carbohydrate from any food."""

STAPLE_SUBSTITUTE_IDS = frozenset({
    "cauliflower-rice", "courgetti", "hearts-of-palm-pasta", "kelp-noodles", "konjac-noodles",
    "konjac-rice",
})  # fmt: skip

STARCHY_PARTS = frozenset({"base", "batter", "boba", "breading", "crust", "pastry", "pearl"})
UNCOATED_TERMS = frozenset({"crustless", "unbattered", "unbreaded"})

STARCH_FREE_HEADS = frozenset({
    "beef", "chicken", "chili", "curry", "dal", "falafel", "masala", "pork", "rajma", "samosa",
})  # fmt: skip
"""The rice or bread that goes with one of these dishes is not in its figures."""

SUGAR_FREE_TERMS = frozenset({"diet", "no:sugar", "unsweetened"})

DIET_TERMS = LOW_CARB_TERMS | {"diet", "lowsugar", "unsweetened"}
DRY_TERMS = frozenset({"dehydrated", "dried", "dry", "uncooked"})
"""Each diet or dry term can double or erase a figure, so a match that ignores one is doubtful."""

OPTIONAL_TERMS = frozenset({
    "plain", "cooked", "fresh", "regular", "flavored", "style", "type", "added", "based",
    "filled", "100%", "ready", "made",
})  # fmt: skip
"""A name matches almost as well when the input omits one of these."""

STOP_TERMS = frozenset({"a", "an", "the", "of", "my", "some"})
