from django.urls import path

from codetrail.privacy.views import account_deletion, consents, deletion_requests, export, pages

urlpatterns = [
    path("students/<uuid:student_id>/consent", consents.ConsentView.as_view()),
    path("students/<uuid:student_id>/export", export.ChildDataExportView.as_view()),
    path("students/<uuid:student_id>/export/link", export.ArchiveLinkView.as_view()),
    # Logs redact the paths under /files/.
    path("files/exports/<str:export_token>", export.ArchiveView.as_view(), name="child-archive"),
    path("guardian-links/<uuid:guardian_link_id>", consents.GuardianLinkView.as_view()),
    path("me/deletion-requests", deletion_requests.OwnDeletionRequestListView.as_view()),
    path(
        "me/deletion-requests/<uuid:request_id>", deletion_requests.OwnDeletionRequestView.as_view()
    ),
    path("deletion-requests", deletion_requests.DeletionRequestListView.as_view()),
    path(
        "deletion-requests/<uuid:request_id>/complete",
        deletion_requests.DeletionCompletionView.as_view(),
    ),
    path(
        "deletion-requests/<uuid:request_id>/reject",
        deletion_requests.DeletionRejectionView.as_view(),
    ),
    path("me/deletion", account_deletion.AccountDeletionView.as_view()),
    path("academy/deletion", account_deletion.AcademyDeletionView.as_view()),
    path("privacy", pages.render_public_page, {"template_name": "privacy/policy.html"}),
    path(
        "account-deletion",
        pages.render_public_page,
        {"template_name": "privacy/account_deletion.html"},
    ),
]
