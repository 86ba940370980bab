from io import BytesIO

from PIL import Image

from farro.analysis.photo.vision_model import DetectedFood


def create_detections(weights_by_name):
    return [DetectedFood(name=name, grams=grams) for name, grams in weights_by_name.items()]


def get_portions(response):
    return {item.food_id: item.portion_g for item in response.items}


def encode_image(image_format="JPEG", size=(64, 48), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
