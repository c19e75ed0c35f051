from django.urls import URLPattern, URLResolver, include, path

urlpatterns: list[URLPattern | URLResolver] = [
    path("", include("codetrail.core.urls")),
    path("", include("codetrail.accounts.urls")),
    path("", include("codetrail.passkeys.urls")),
    path("", include("codetrail.students.urls")),
    path("", include("codetrail.notifications.urls")),
    path("", include("codetrail.courses.urls")),
    path("", include("codetrail.scheduling.urls")),
    path("", include("codetrail.attendance.urls")),
    path("", include("codetrail.learning.urls")),
    path("", include("codetrail.meetings.urls")),
    path("", include("codetrail.timetable.urls")),
    path("", include("codetrail.notices.urls")),
    path("", include("codetrail.kiosks.urls")),
    path("", include("codetrail.projects.urls")),
    path("", include("codetrail.conversations.urls")),
    path("", include("codetrail.rosters.urls")),
    path("", include("codetrail.privacy.urls")),
    path("", include("codetrail.dashboards.urls")),
    path("", include("codetrail.administration.urls")),
    path("", include("codetrail.operations.urls")),
]

handler404 = "codetrail.core.error_handlers.handle_unknown_route"
handler500 = "codetrail.core.error_handlers.handle_server_error"
