from django.urls import path

from codetrail.notices.views import attachments, inbox, notices

urlpatterns = [
    path("notices", notices.NoticeListView.as_view()),
    path("notices/<uuid:notice_id>", notices.NoticeView.as_view()),
    path("notices/<uuid:notice_id>/readership", notices.NoticeReadershipView.as_view()),
    path("inbox", inbox.InboxView.as_view()),
    path("inbox/read", inbox.InboxReadView.as_view()),
    path("inbox/notices/<uuid:notice_id>/read", inbox.NoticeReadView.as_view()),
    path("inbox/alerts/<uuid:alert_id>/read", inbox.AlertReadView.as_view()),
    path("attachments", attachments.AttachmentUploadView.as_view()),
    path("attachments/<uuid:attachment_id>", attachments.AttachmentView.as_view()),
    path("attachments/<uuid:attachment_id>/link", attachments.AttachmentLinkView.as_view()),
    path("files/<str:token>", attachments.AttachmentFileView.as_view(), name="attachment-file"),
]
