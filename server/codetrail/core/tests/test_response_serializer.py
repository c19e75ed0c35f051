import pytest
from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer


class GreetingSerializer(ResponseSerializer):
    reader = serializers.SerializerMethodField()

    def get_reader(self, instance):
        return self.context["reader"]


class LetterSerializer(GreetingSerializer):
    greeting = GreetingSerializer()
    greetings = GreetingSerializer(many=True)
    greeting_list = serializers.ListField(child=GreetingSerializer())


@pytest.mark.parametrize(
    ("field_name", "expected_value"),
    [
        ("reader", "Mina"),
        ("greeting", {"reader": "Mina"}),
        ("greetings", [{"reader": "Mina"}]),
        ("greeting_list", [{"reader": "Mina"}]),
    ],
)
def test_serializers_share_no_bound_field(field_name, expected_value):
    letter = {"greeting": {}, "greetings": [{}], "greeting_list": [{}]}
    LetterSerializer(context={"reader": "Sora"}).to_representation(letter)
    serializer = LetterSerializer(context={"reader": "Mina"})
    serializer.to_representation(letter)

    LetterSerializer(context={"reader": "Jun"}).to_representation(letter)

    assert serializer.to_representation(letter)[field_name] == expected_value
