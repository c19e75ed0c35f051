from django.urls import path

from codetrail.passkeys.views import association, passkeys, sign_in

urlpatterns = [
    path(".well-known/apple-app-site-association", association.get_apple_association),
    path(".well-known/assetlinks.json", association.get_android_asset_links),
    path("auth/passkey/options", sign_in.SignInOptionsView.as_view()),
    path("auth/passkey/verify", sign_in.PasskeyVerificationView.as_view()),
    path("me/passkeys", passkeys.PasskeyListView.as_view()),
    path("me/passkeys/offer", passkeys.PasskeyOfferView.as_view()),
    path("me/passkeys/options", passkeys.RegistrationOptionsView.as_view()),
    path("me/passkeys/<uuid:passkey_id>", passkeys.PasskeyView.as_view()),
]
