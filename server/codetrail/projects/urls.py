from django.urls import path

from codetrail.projects.views import photos, projects, readable_photos

urlpatterns = [
    path("students/<uuid:student_id>/projects", projects.ProjectListView.as_view()),
    path(
        "students/<uuid:student_id>/projects/form-options",
        projects.ProjectFormOptionsView.as_view(),
    ),
    path("projects/<uuid:project_id>", projects.ProjectView.as_view()),
    path("students/<uuid:student_id>/photos", photos.PhotoUploadView.as_view()),
    path("photos/readable", readable_photos.ReadablePhotoListView.as_view()),
    path("photos/<uuid:photo_id>", photos.PhotoView.as_view()),
    path("photos/<uuid:photo_id>/thumbnail", photos.ThumbnailView.as_view()),
]
