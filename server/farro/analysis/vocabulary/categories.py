"""How the catalog's categories combine on a plate."""

DRINKS = frozenset({"alcohol", "coffee_and_tea", "juices", "milk", "soft_drinks"})

PROTEINS = frozenset({"cheese", "eggs", "meat", "poultry", "seafood"})
FILLINGS = PROTEINS | {"vegetables"}
PRODUCE = frozenset({"fruit", "potatoes", "vegetables"})
STARCHES = frozenset({"bread", "grains", "potatoes", "pulses", "snacks"})
SEASONINGS = frozenset({"condiments", "sauces", "spreads"})
ACCOMPANIMENTS = PROTEINS | PRODUCE | SEASONINGS | {"milk", "sugars"}
FLAVORS = frozenset({"confectionery", "fruit", "nuts", "spreads", "sugars", "condiments"})

ENCASED_DISHES = frozenset({"burgers", "mexican", "sandwiches"})
"""Their figures include the bread or tortilla."""

MIXED_DISHES = frozenset({
    "east_asian", "meat_dishes", "pasta_dishes", "rice_dishes", "salads", "savory_pastries",
    "south_asian", "middle_eastern", "ready_meals",
})  # fmt: skip

SAVORY_DISHES = ENCASED_DISHES | MIXED_DISHES | {"pizza", "soups"}

MAINS_AND_SIDES = SAVORY_DISHES | {"grains", "potatoes", "pulses"}

SLICED_FOODS = frozenset({"cakes", "fruit", "pastries", "pizza"})
"""Half of one of these is half of the whole, and not half a slice."""

TOPPED_FOODS = frozenset({"cereals", "milk", "pancakes", "yogurt"})
"""What follows "with" was added at the table: yogurt with strawberries is not strawberry yogurt."""

CLASS_TERMS = {
    "cheese": "cheese", "fruit": "fruit", "meat": "meat", "nuts": "nut", "poultry": "poultry",
    "seafood": "seafood", "vegetables": "vegetable",
}  # fmt: skip
"""The term that a recipe's name may use for any food of a category."""

BAKED_SWEETS = frozenset({"bars", "cakes", "cookies", "pastries"})

SWEETENED_FOODS = frozenset({
    *BAKED_SWEETS, *DRINKS, "condiments", "confectionery", "desserts", "frozen_desserts", "sauces",
    "spreads", "sugars",
})  # fmt: skip
"""Sugar can be most of their carbohydrate."""

RECIPES = frozenset({
    *ENCASED_DISHES, *MIXED_DISHES, *BAKED_SWEETS, *DRINKS, "cereals", "confectionery", "crackers",
    "desserts", "eggs", "frozen_desserts", "pancakes", "pizza", "sauces", "snacks", "soups",
    "yogurt", "nuts", "spreads", "pulses",
})  # fmt: skip
"""Their figures include whatever they are "made with" or "filled with"."""

COURSES = SAVORY_DISHES | BAKED_SWEETS | (DRINKS - {"milk"}) | {"snacks", "frozen_desserts"}
"""One of these ends a list of ingredients: "a wrap filled with ham, lettuce and crisps"."""

FAMILIES = (
    BAKED_SWEETS
    | {"cereals", "confectionery", "crackers", "desserts", "frozen_desserts", "snacks"},
    DRINKS | {"yogurt"},
    PROTEINS | SAVORY_DISHES,
    frozenset({"grains", "bread", "cereals", "soups"}),
)

BRANDED_FOODS = frozenset({"bars", "cereals", "crackers", "snacks", "soft_drinks"})

INGREDIENTS_BY_CATEGORY = {
    **dict.fromkeys(MIXED_DISHES, FILLINGS | {"sauces"}),
    **dict.fromkeys(BAKED_SWEETS, frozenset({"confectionery", "nuts"})),
    "baby_food": FILLINGS | PRODUCE | MAINS_AND_SIDES,
    "burgers": FILLINGS,
    "confectionery": FLAVORS,
    "mexican": FILLINGS | {"pulses"},
    "pizza": FILLINGS | {"sauces"},
    "ready_meals": FILLINGS | {"grains", "meat_dishes", "potatoes", "sauces"},
    "sandwiches": FILLINGS,
    "soups": FILLINGS | {"pulses"},
}
"""The foods that are part of a dish, and not served beside it, when they follow "with"."""

MAX_ADDITION_WEIGHTS_G = {
    ("coffee_and_tea", "milk"): 30.0,
    ("coffee_and_tea", "sugars"): 8.0,
    ("coffee_and_tea", "confectionery"): 10.0,
    ("cereals", "milk"): 150.0,
    **{(host, "fruit"): 75.0 for host in ("cereals", "pancakes", "yogurt", "salads", "pizza")},
    ("yogurt", "cereals"): 30.0,
}
"""By the categories of a dish and of a food added to it without an amount."""

TOPPINGS = frozenset({"cereals", "confectionery", "nuts", "spreads", "sugars"})
"""Without an amount, these weigh at most a share of the dish that they were added to."""
