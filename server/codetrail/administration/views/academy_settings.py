from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.academies import AcademySerializer
from codetrail.administration.serializers.academy_settings import (
    AcademySettingsSerializer,
    SavedAcademySerializer,
)
from codetrail.administration.services.academy_settings import update_academy
from codetrail.core.validation import validate_body
from codetrail.timetable.serializers.changes import PreviewQuerySerializer
from codetrail.timetable.views.previews import allow_preview, build_change_response


class AcademySettingsView(APIView):
    @extend_schema(
        operation_id="update_academy",
        request=AcademySettingsSerializer,
        parameters=[PreviewQuerySerializer],
        responses=SavedAcademySerializer,
    )
    @allow_preview
    def put(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, AcademySettingsSerializer)
        academy, change = update_academy(academy_id=request.user.get_academy().id, **data)
        return build_change_response(change, AcademySerializer(academy).data)
