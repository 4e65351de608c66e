from django.urls import path

from geocoding.views import AddressView, HealthView

urlpatterns = [
    path("address", AddressView.as_view()),
    path("health", HealthView.as_view()),
]

handler400 = "rest_framework.exceptions.bad_request"
handler500 = "rest_framework.exceptions.server_error"
