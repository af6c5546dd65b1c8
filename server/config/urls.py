from django.urls import include, path

urlpatterns = [
    path("", include("chalkup.api.health")),
    path("", include("chalkup.api.auth")),
    path("", include("chalkup.api.profile")),
    path("", include("chalkup.api.billing")),
    path("", include("chalkup.api.groups")),
    path("", include("chalkup.api.members")),
    path("", include("chalkup.api.match_lists")),
    path("", include("chalkup.api.matches")),
    path("", include("chalkup.api.scoring")),
    path("", include("chalkup.api.leaderboards")),
    path("", include("chalkup.api.player_stats")),
    path("", include("chalkup.api.special_events")),
    path("", include("chalkup.api.tournaments.views")),
    path("", include("chalkup.api.tournaments.list_views")),
    path("", include("chalkup.api.exports")),
    path("", include("chalkup.api.notifications")),
]

handler400 = "chalkup.api.errors.handle_bad_request"
handler404 = "chalkup.api.errors.handle_not_found"
handler500 = "chalkup.api.errors.handle_server_error"
