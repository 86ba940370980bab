"""Units, household measures and sizes, with the values used when a food has none of its own."""

GRAMS_PER_UNIT = {"g": 1.0, "kg": 1000.0, "oz": 28.349523, "lb": 453.59237}

MILLILITERS_PER_UNIT = {
    "ml": 1.0, "cl": 10.0, "dl": 100.0, "liter": 1000.0, "floz": 29.5735, "quart": 946.0,
    "gallon": 3785.0,
}  # fmt: skip

MEASURE_VOLUMES_ML = {
    "cup": 240.0, "floz": 29.5735, "tablespoon": 15.0, "teaspoon": 5.0, "dessertspoon": 10.0,
    "spoon": 15.0, "servingspoon": 60.0,
    "glass": 250.0, "mug": 300.0, "pint": 568.0, "shot": 40.0, "ladle": 120.0,
    "bowl": 320.0, "plate": 400.0, "katori": 150.0, "scoop": 120.0, "handful": 80.0,
    "dollop": 30.0, "splash": 30.0, "sip": 20.0, "gulp": 40.0, "mouthful": 25.0, "drizzle": 10.0,
    "squirt": 10.0, "squeeze": 10.0, "pump": 8.0, "smear": 7.0, "knob": 12.0, "pat": 7.0,
    "sprinkle": 5.0, "dash": 3.0, "pinch": 0.5, "drop": 1.0, "cubicinch": 16.4,
}  # fmt: skip

DRINK_CONTAINER_VOLUMES_ML = {
    "can": 355.0, "bottle": 500.0, "carton": 240.0, "box": 200.0, "pouch": 180.0,
}  # fmt: skip

PACKAGE_MEASURES = (
    "package", "packet", "bag", "pouch", "container", "pot", "tub", "carton", "box", "can",
    "bottle", "jar", "sleeve", "tube",
)  # fmt: skip

PIECE_MEASURES = (
    "piece", "slice", "wedge", "bar", "stick", "strip", "square", "cube", "chunk", "segment",
    "patty", "link", "fillet", "rasher", "ear", "cob", "spear", "stalk", "floret", "leaf", "clove",
    "sheet", "ring", "ball", "cone", "tablet", "lump", "rod",
)  # fmt: skip

SERVING_MEASURES = ("serving", "order")

ITEM_MEASURES = frozenset({"piece", "bar", "cone", "patty", "fillet", *SERVING_MEASURES})
"""These may stand for the food itself: "a large piece of cookie" is a large cookie."""

SHAPES = frozenset({"bar", "cone"})
"""These may be part of the name: "a bar of granola" is a granola bar."""

BULK_MEASURE_SERVINGS = {"loaf": 14.0, "bunch": 2.5, "punnet": 3.0, "head": 5.0, "row": 0.6}
"""The number of typical portions in each measure."""

MEASURE_WEIGHTS_G = {
    "bite": 15.0, "forkful": 15.0, "nibble": 5.0, "sliver": 25.0, "grabbag": 45.0,
    "sharingbag": 140.0, "sleeve": 120.0,
}  # fmt: skip

EQUIVALENT_MEASURES = (PACKAGE_MEASURES, PIECE_MEASURES, SERVING_MEASURES)
"""A food that lacks a measure uses the first one that it has from the same group."""

MEASURES = frozenset({
    *MEASURE_VOLUMES_ML, *PACKAGE_MEASURES, *PIECE_MEASURES, *SERVING_MEASURES,
    *BULK_MEASURE_SERVINGS, *MEASURE_WEIGHTS_G,
})  # fmt: skip

STANDARD_MEASURES = frozenset({"cup", "floz", "pint", "tablespoon", "teaspoon"})

IMPRECISE_MEASURES = frozenset({"bowl", "plate", "handful", "scoop", "spoon", "serving", "ladle"})

SIZE_FACTORS = {
    "mini": 0.4, "funsize": 0.35, "kid": 0.6, "small": 0.7, "thin": 0.75, "personal": 1.0,
    "individual": 1.0, "medium": 1.0, "regular": 1.0, "whole": 1.0, "level": 1.0, "thick": 1.35,
    "heaped": 1.5, "large": 1.4, "kingsize": 1.7, "extralarge": 1.8, "footlong": 2.0,
    "doublesize": 2.0,
}  # fmt: skip

EQUIVALENT_SIZES = {
    "regular": ("medium",),
    "medium": ("regular",),
    "mini": ("funsize",),
    "funsize": ("mini",),
    "thin": ("small",),
    "thick": ("large",),
    "kingsize": ("large",),
    "large": ("kingsize", "thick"),
    "small": ("thin",),
    "individual": ("personal",),
    "personal": ("individual",),
}

MAX_INCHES_BY_SIZE = {"personal": 7, "small": 10, "medium": 12, "large": 15, "extralarge": 24}
"""The sizes of a pizza by its diameter."""
