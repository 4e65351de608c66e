from rest_framework import serializers


class CoordinateSerializer(serializers.Serializer[object]):
    lat = serializers.FloatField(min_value=-90, max_value=90, help_text="WGS 84 latitude.")
    lon = serializers.FloatField(min_value=-180, max_value=180, help_text="WGS 84 longitude.")


class AddressSerializer(serializers.Serializer[object]):
    text = serializers.CharField(
        help_text='One line for display. It starts with "≈" for a nearby street or locality.'
    )


class HealthSerializer(serializers.Serializer[object]):
    status = serializers.CharField(help_text='Always "ok".')


class ErrorSerializer(serializers.Serializer[object]):
    detail = serializers.CharField()


class CoordinateErrorSerializer(serializers.Serializer[object]):
    lat = serializers.ListField(child=serializers.CharField(), required=False)
    lon = serializers.ListField(child=serializers.CharField(), required=False)
