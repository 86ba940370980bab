"""Nouns that end a compound name, with the foods that may come before them."""

from farro.analysis.tokens import stem_word
from farro.analysis.vocabulary.categories import FILLINGS, FLAVORS, SEASONINGS


def _stem_words(words: str) -> frozenset[str]:
    return frozenset(map(stem_word, words.split()))


FILLED_HEADS = _stem_words("""
    baguette bake burrito casserole crisps curry omelet panini pasty pie pizza quesadilla quiche
    risotto sandwich soup stew sub taco toastie wrap
""")

_SAVORY_HEADS = FILLED_HEADS | _stem_words("""
    biryani broth burger cheeseburger chips dip dressing dumpling empanada enchilada fajita gravy
    kebab lasagna lasagne meatball nugget paratha patty ravioli sauce tamale tortellini turnover
""")

_SWEET_HEADS = _stem_words("""
    bar biscuit brownie cake candy cereal cheesecake cobbler cookie cracker crumble cupcake danish
    doughnut drink flapjack jam jelly juice latte milkshake mousse muffin oil pancake pastry pie
    pudding sauce scone shake smoothie soda sorbet spread squash syrup tart turnover yogurt
""")

MODIFIER_CATEGORIES_BY_HEADS = (
    (_SAVORY_HEADS, FILLINGS | SEASONINGS | {"meat_dishes", "pulses", "salads", "south_asian"}),
    (_SWEET_HEADS, FLAVORS | {"vegetables"}),
)

CLASS_HEADS = _stem_words("""
    bar beer biscuit bread bun burger cake candy cereal cheese chips chocolate cocktail coffee
    cookie cracker crisps dressing drink juice lettuce milk noodle pasta pastry pizza potato roll
    sandwich sauce sausage snack soda soup steak sub tea water wine yogurt
""")
"""These may follow the name of a food of their own category: "Cheerios cereal"."""

JOINING_TERMS = _stem_words("based coated covered dipped filled flavored stuffed style type")

CASING_HEADS = _stem_words("bun roll shell tortilla wrap")
