from django.urls import path

from codetrail.students.views import (
    contacts,
    guardian_phones,
    invite_codes,
    paper_consents,
    photo_consents,
)

urlpatterns = [
    path("students/<uuid:student_id>/invite-codes", invite_codes.InviteCodeListView.as_view()),
    path("invite-codes/<uuid:invite_code_id>", invite_codes.InviteCodeView.as_view()),
    path("invite-codes/redeem", invite_codes.InviteCodeRedemptionView.as_view()),
    path("students/<uuid:student_id>/paper-consent", paper_consents.PaperConsentView.as_view()),
    path("paper-consents", paper_consents.PaperConsentListView.as_view()),
    path("students/<uuid:student_id>/photo-consent", photo_consents.PhotoConsentView.as_view()),
    path("students/<uuid:student_id>/contacts", contacts.ContactListView.as_view()),
    path("contacts/<uuid:contact_id>", contacts.ContactView.as_view()),
    path("students/<uuid:student_id>/care-note", contacts.CareNoteView.as_view()),
    path("me/phone-number", guardian_phones.GuardianPhoneView.as_view()),
]
