"""Nouns that end a compound name, with the foods that may come before them."""

from farro.analysis.tokens import stem_word
from farro.analysis.vocabulary.categories import (
    BAKED_SWEETS,
    DRINKS,
    FILLINGS,
    FLAVORS,
    SEASONINGS,
)


def _stem_words(words: str) -> frozenset[str]:
    return frozenset(map(stem_word, words.split()))


FILLED_HEADS = _stem_words("""
    baguette bake burrito casserole crisps curry dumpling empanada enchilada flavored lasagna
    lasagne omelet panini pasty pie pizza quesadilla quiche ravioli risotto sandwich soup stew sub
    taco tamale toastie tortellini turnover wrap
""")

_SAVORY_HEADS = FILLED_HEADS | _stem_words("""
    biryani broth burger cheeseburger dip dressing fajita kebab meatball nugget paratha patty
""")

_BAKED_HEADS = _stem_words("""
    bar biscuit brownie cake candy cereal cheesecake cobbler cookie crumble cupcake danish
    doughnut flapjack muffin pastry pie scone tart turnover waffle popcorn
    croissant fudge
""")

_FLAVORED_HEADS = _stem_words("""
    creamer drink gelato jam jelly juice lemonade milkshake mousse nectar
    pancake popsicle pudding sauce shake smoothie soda sorbet spread squash sundae syrup yogurt
""")

MODIFIER_CATEGORIES_BY_HEADS = (
    (_SAVORY_HEADS, FILLINGS | SEASONINGS | {"meat_dishes", "pulses", "salads", "south_asian"}),
    (_BAKED_HEADS, FLAVORS | {"vegetables"}),
    (_FLAVORED_HEADS, FLAVORS - SEASONINGS),
    (_stem_words("bar cake cereal cookie cracker"), {"cereals", "grains"}),
    (
        _stem_words("cappuccino frappe frappuccino latte mocha"),
        {"confectionery", "condiments", "nuts"},
    ),
    (_stem_words("juice sauce smoothie"), {"vegetables"}),
    (_stem_words("sandwich"), {"bread"}),
    (_stem_words("flour pasta porridge"), {"grains", "pulses"}),
)

_DOUGH_FOODS = BAKED_SWEETS | {"bread", "crackers", "pancakes", "pizza", "savory_pastries"}
_STAPLE_DISHES = frozenset({"east_asian", "grains", "pasta_dishes", "rice_dishes"})

CATEGORIES_BY_SUBSTITUTE = {
    "almondflour": _DOUGH_FOODS | _STAPLE_DISHES,
    "coconutflour": _DOUGH_FOODS,
    "cauliflower": _STAPLE_DISHES | {"pizza"},
    "konjac": _STAPLE_DISHES,
}
"""Before a food of these categories, the term replaces its starch: "cauliflower gnocchi"."""

SODA_FLAVORS = _stem_words("berry blackcurrant cherry grape lemon lime raspberry strawberry")
"""Nobody eats just one of these, so before a drink or a glucose tablet it is the flavor."""

CATEGORIES_BY_CLASS_NOUN = {
    stem_word(noun): frozenset(categories)
    for nouns, categories in (
        ("bar", {*BAKED_SWEETS, "confectionery", "frozen_desserts"}),
        ("beer cocktail wine", {"alcohol"}),
        ("beverage drink", DRINKS),
        ("biscuit cookie", {"bars", "cakes", "cookies"}),
        ("bread", {"bread"}),
        ("bun roll pastry", {"bread", "confectionery", "pastries"}),
        ("burger cheeseburger hamburger", {"burgers"}),
        ("cake", {"cakes"}),
        ("candy sweet", {"confectionery", "low_treatments"}),
        ("cereal", {"cereals"}),
        ("cheese", {"cheese"}),
        ("chip crisp snack", {"snacks"}),
        ("chocolate", {"confectionery"}),
        ("coffee tea", {"coffee_and_tea"}),
        ("cracker", {"crackers"}),
        ("dip dressing sauce", {"condiments", "sauces"}),
        ("fish", {"seafood"}),
        ("fries", {"potatoes"}),
        ("fruit", {"fruit"}),
        ("granola", {"bars"}),
        ("juice", {"juices"}),
        ("meal dinner", {"ready_meals"}),
        ("formula", {"milk"}),
        ("noodle pasta", {"east_asian", "pasta_dishes"}),
        ("pizza", {"pizza", "savory_pastries"}),
        ("sandwich sub", {"burgers", "sandwiches"}),
        ("shake soda", {"soft_drinks"}),
        ("soup", {"soups"}),
        ("turnover", {"savory_pastries"}),
        ("yogurt", {"yogurt"}),
    )
    for noun in nouns.split()
}
"""After the name of a food of these categories, the noun adds nothing: "Cheerios cereal"."""

JOINING_TERMS = _stem_words("based coated covered dipped filled flavored sized stuffed style type")

CASING_HEADS = _stem_words("bun roll shell tortilla wrap")

CASING_HEADS_BY_CATEGORY = {
    "burgers": _stem_words("bun roll"),
    "mexican": _stem_words("shell tortilla wrap"),
    "sandwiches": _stem_words("bread bun tortilla"),
}

BREAD_TYPES = _stem_words("""
    brioche brown burger corn dog flour granary hamburger hot multigrain rye seeded sourdough taco
    wheat white wholegrain wholewheat
""")

RAW_MATERIAL_HEADS = _stem_words("dough flour semolina water")

BAKED_IN_HEADS = _stem_words("caramel cereal cinnamon creme fruit icing oats raisins")

DESCRIPTIVE_HEADS = _stem_words("""
    center centre coated craving crust filling fix flavored free goodness sized taste texture twist
    variety
""")
"""A food before one of these describes another food: "with a vanilla filling"."""

VAGUE_FOOD_TERMS = _stem_words("bar beverage dessert drink takeaway takeout")

RESTAURANT_TERMS = _stem_words("kfc krispykreme littlecaesars papajohns")
"""Each names its best-known food, unless another food follows: "KFC fries"."""

SET_MEAL_TERMS = frozenset({"combo", "meal"})
"""After a burger or a sandwich, these stand for a side and a drink that were not named."""
