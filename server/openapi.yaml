openapi: 3.0.3
info:
  title: Chalkup API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: send_code
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/providers:
    get:
      operationId: list_providers
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: sign_out
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/social:
    post:
      operationId: sign_in_with_provider
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SocialSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verify_code
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /billing/plans:
    get:
      operationId: list_plans
      description: Every plan's limits, from the lowest plan to the highest.
      tags:
      - billing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /billing/purchases:
    post:
      operationId: record_purchase
      description: Verify a purchase with its store. An expired or unpaid one grants
        no plan.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups:
    get:
      operationId: list_groups
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Group'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_group
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupNameRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}:
    get:
      operationId: get_group
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: rename_group
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGroupNameRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/exports:
    post:
      operationId: create_export
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateExportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/exports/{export_id}:
    get:
      operationId: download_export
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: export_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/join-code:
    post:
      operationId: regenerate_join_code
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/leaderboard:
    get:
      operationId: get_leaderboard
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: query
        name: format
        schema:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
          minLength: 1
        required: true
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leaderboard'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/leaderboard/default-selection:
    get:
      operationId: get_default_leaderboard_selection
      description: 'Return the format and division to open first: one that has players,
        if any does.'
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaderboardSelection'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/live-matches:
    get:
      operationId: list_live_matches
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/matches:
    get:
      operationId: list_recent_matches
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/members:
    get:
      operationId: list_members
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/members/{profile_id}:
    patch:
      operationId: update_member
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMemberRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: remove_member
      description: Remove a member or, with the caller's own id, leave the group.
      parameters:
      - in: query
        name: change_join_code
        schema:
          type: boolean
          default: false
        description: Also regenerate the join code. Admins only.
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/members/{profile_id}/event-matches:
    get:
      operationId: list_event_matches
      description: List the matches behind a member's total for one special event,
        newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: event
        schema:
          enum:
          - golden_breaks
          - whitewashes
          - black_ball_losses
          - defaults
          type: string
          x-spec-enum-id: 7357aa4d13cdbfd9
          minLength: 1
        required: true
      - in: query
        name: format
        schema:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
          minLength: 1
        description: 'Omitted: every format.'
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/members/{profile_id}/stats:
    get:
      operationId: get_player_stats
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerStats'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/members/{profile_id}/titles:
    get:
      operationId: list_titles
      description: List the group's tournaments that the member has won.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profile_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/owner:
    post:
      operationId: transfer_ownership
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferOwnershipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/records:
    get:
      operationId: list_event_records
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: query
        name: format
        schema:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
          minLength: 1
        description: 'Omitted: every format.'
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EventRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/tournament-options:
    get:
      operationId: get_tournament_options
      description: State whether the caller may create a tournament, and each type's
        limits.
      parameters:
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentOptions'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/{group_id}/tournaments:
    get:
      operationId: list_tournaments
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: group_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
        description: 'True: inviting and running. False: finished and cancelled. Omitted:
          all.'
      tags:
      - groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /groups/join:
    post:
      operationId: join_group
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinGroupRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: get_health
      description: Answer 200 while PostgreSQL answers, and report Redis in the body.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches:
    post:
      operationId: request_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateMatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}:
    get:
      operationId: get_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/abandon:
    post:
      operationId: abandon_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/accept:
    post:
      operationId: accept_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/admin-confirm:
    post:
      operationId: admin_confirm_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmMatchRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/confirm:
    post:
      operationId: confirm_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmMatchRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/decline:
    post:
      operationId: decline_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/default:
    post:
      operationId: declare_default
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclareDefaultRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: remove_default
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/dispute:
    post:
      operationId: dispute_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeMatchRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/racks:
    post:
      operationId: record_rack
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordRackRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/racks/last:
    delete:
      operationId: undo_rack
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: query
        name: client_id
        schema:
          type: string
          minLength: 1
          maxLength: 64
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/reopen:
    post:
      operationId: reopen_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/standing-changes:
    get:
      operationId: list_standing_changes
      description: List what the confirmation changed for each player. Empty for an
        unconfirmed match.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StandingChange'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /matches/{match_id}/void:
    post:
      operationId: void_match
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: match_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: list_notifications
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notifications/{notification_id}:
    get:
      operationId: get_notification
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: notification_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notifications/read:
    post:
      operationId: mark_notifications_read
      description: Mark the caller's notifications about one subject as read.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /notifications/read-all:
    post:
      operationId: mark_all_notifications_read
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /profile:
    get:
      operationId: get_profile
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - profile
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: update_profile
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_account
      description: Erase the account and leave every group. A store subscription is
        not cancelled.
      tags:
      - profile
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /profile/open-matches:
    get:
      operationId: list_open_matches
      description: List the caller's unfinished matches, and the disputes that they
        can rule on.
      tags:
      - profile
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Match'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /profile/tournament-prompts:
    get:
      operationId: list_tournament_prompts
      description: List the caller's next step in each tournament that they are invited
        to or still in.
      tags:
      - profile
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TournamentPrompt'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments:
    post:
      operationId: create_tournament
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTournamentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/{tournament_id}:
    get:
      operationId: get_tournament
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/{tournament_id}/accept:
    post:
      operationId: accept_invitation
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/{tournament_id}/cancel:
    post:
      operationId: cancel_tournament
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/{tournament_id}/decline:
    post:
      operationId: decline_invitation
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/{tournament_id}/invitations:
    post:
      operationId: invite_members
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteMembersRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/{tournament_id}/start:
    post:
      operationId: start_tournament
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/{tournament_id}/withdrawals:
    post:
      operationId: withdraw_entrant
      description: A view validates its input, calls one service or selector, and
        serializes the result.
      parameters:
      - in: path
        name: tournament_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WithdrawEntrantRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tournaments/preview:
    get:
      operationId: get_tournament_preview
      description: State the matches, byes and groups that a type and an entrant count
        produce.
      parameters:
      - in: query
        name: entrant_count
        schema:
          type: integer
        required: true
      - in: query
        name: group_size
        schema:
          type: integer
          maximum: 6
          minimum: 3
          nullable: true
        description: Only for `group_champ`, where it defaults to 4.
      - in: query
        name: type
        schema:
          enum:
          - knockout
          - double_life
          - group_champ
          type: string
          x-spec-enum-id: efae0a5a1d16c868
          minLength: 1
        required: true
      tags:
      - tournaments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Blocker:
      type: object
      description: The error with which the action would be refused now.
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    ConfirmMatchRequest:
      type: object
      properties:
        score_revision:
          type: integer
          minimum: 0
          description: Omit it to confirm the current result.
    CreateExportRequest:
      type: object
      properties:
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
      required:
      - format
    CreateMatchRequest:
      type: object
      properties:
        group_id:
          type: string
          format: uuid
        opponent_id:
          type: string
          format: uuid
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
      required:
      - format
      - group_id
      - opponent_id
    CreateTournamentRequest:
      type: object
      properties:
        type:
          enum:
          - knockout
          - double_life
          - group_champ
          type: string
          x-spec-enum-id: efae0a5a1d16c868
        group_size:
          type: integer
          maximum: 6
          minimum: 3
          nullable: true
          description: Only for `group_champ`, where it defaults to 4.
        group_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 3
          maxLength: 40
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        entrant_ids:
          type: array
          items:
            type: string
            format: uuid
          description: In seed order, if `seeding` is `manual`.
        seeding:
          enum:
          - random
          - ranked
          - manual
          type: string
          x-spec-enum-id: ca4f2f7ded4519d6
          default: random
      required:
      - entrant_ids
      - format
      - group_id
      - name
      - type
    DeclareDefaultRequest:
      type: object
      properties:
        loser_id:
          type: string
          format: uuid
      required:
      - loser_id
    DisputeMatchRequest:
      type: object
      properties:
        reason:
          type: string
          default: ''
          maxLength: 200
    Entrant:
      type: object
      properties:
        profile_id:
          type: string
          format: uuid
        display_name:
          type: string
        is_member:
          type: boolean
        invitation_state:
          enum:
          - pending
          - accepted
          - declined
          type: string
          x-spec-enum-id: 7badce2c15c09080
        is_closed:
          type: boolean
          description: Declined by Start, a cancellation, an admin or leaving the
            group.
        is_eligible:
          type: boolean
          description: A member who may play the format. Start drops anyone else.
        seed:
          type: integer
          nullable: true
          description: Set at Start for those who play.
        is_withdrawn:
          type: boolean
        final_rank:
          type: integer
          nullable: true
          description: Set once the entrant is eliminated or champion.
      required:
      - display_name
      - final_rank
      - invitation_state
      - is_closed
      - is_eligible
      - is_member
      - is_withdrawn
      - profile_id
      - seed
    EventLeader:
      type: object
      properties:
        rank:
          type: integer
        profile_id:
          type: string
          format: uuid
        display_name:
          type: string
        count:
          type: integer
      required:
      - count
      - display_name
      - profile_id
      - rank
    EventRecord:
      type: object
      properties:
        event:
          enum:
          - golden_breaks
          - whitewashes
          - black_ball_losses
          - defaults
          type: string
          x-spec-enum-id: 7357aa4d13cdbfd9
        total:
          type: integer
        leaders:
          type: array
          items:
            $ref: '#/components/schemas/EventLeader'
      required:
      - event
      - leaders
      - total
    Export:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file_name:
          type: string
        download_url:
          type: string
          format: uri
          description: Needs the bearer token.
      required:
      - download_url
      - file_name
      - id
    Fixture:
      type: object
      properties:
        id:
          type: string
          format: uuid
        bracket:
          enum:
          - group
          - upper
          - lower
          - final
          type: string
          x-spec-enum-id: 9e100ef243a0cd18
        round:
          type: integer
          description: From 1 in each bracket.
        fixture_index:
          type: integer
          description: From 0 in each round, across all groups.
        group_label:
          type: string
          nullable: true
        round_name:
          type: string
          description: 'A column heading: ''Semi-finals''.'
        label:
          type: string
          description: 'The round of one match: ''Upper semi-final''.'
        code:
          type: string
          description: 'How pending slots refer to this fixture: ''SF1''.'
        is_decider:
          type: boolean
        slot_a:
          $ref: '#/components/schemas/FixtureSlot'
        slot_b:
          $ref: '#/components/schemas/FixtureSlot'
        decision:
          enum:
          - played
          - bye
          - walkover
          - null
          type: string
          x-spec-enum-id: 5205fe82ed801712
          nullable: true
        winner_id:
          type: string
          format: uuid
          nullable: true
        match:
          allOf:
          - $ref: '#/components/schemas/FixtureMatch'
          nullable: true
        next_win_fixture:
          type: string
          format: uuid
          nullable: true
        next_loss_fixture:
          type: string
          format: uuid
          nullable: true
      required:
      - bracket
      - code
      - decision
      - fixture_index
      - group_label
      - id
      - is_decider
      - label
      - match
      - next_loss_fixture
      - next_win_fixture
      - round
      - round_name
      - slot_a
      - slot_b
      - winner_id
    FixtureMatch:
      type: object
      description: The fields have the names and values that they have in Match. `player_a`
        is `slot_a`.
      properties:
        id:
          type: string
          format: uuid
        state:
          enum:
          - pending_start
          - live
          - awaiting_confirm
          - confirmed
          - disputed
          - void
          - declined
          type: string
          x-spec-enum-id: 6c376280aaf7d12a
        score_a:
          type: integer
        score_b:
          type: integer
        by_default:
          type: boolean
        confirmed_a:
          type: boolean
        confirmed_b:
          type: boolean
        revision:
          type: integer
        score_revision:
          type: integer
      required:
      - by_default
      - confirmed_a
      - confirmed_b
      - id
      - revision
      - score_a
      - score_b
      - score_revision
      - state
    FixtureSlot:
      type: object
      properties:
        state:
          enum:
          - pending
          - player
          - bye
          type: string
          x-spec-enum-id: 40ab079aa82d383c
        profile_id:
          type: string
          format: uuid
          nullable: true
        label:
          type: string
          description: 'The player''s name, ''Bye'', or the source of a pending slot:
            ''Winner of SF1''.'
        seed:
          type: integer
          nullable: true
        is_withdrawn:
          type: boolean
      required:
      - is_withdrawn
      - label
      - profile_id
      - seed
      - state
    FormatStats:
      type: object
      properties:
        played:
          type: integer
        won:
          type: integer
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        division:
          enum:
          - pro
          - amateur
          type: string
          x-spec-enum-id: a6852924b0e1d58d
        rank:
          type: integer
          nullable: true
        special_events:
          $ref: '#/components/schemas/SpecialEventCounts'
        trend:
          type: array
          items:
            $ref: '#/components/schemas/Record'
          description: The last 20 results after each of the latest matches, oldest
            first.
        promotion_target:
          allOf:
          - $ref: '#/components/schemas/PromotionTarget'
          nullable: true
        losses_to_relegation:
          type: integer
          nullable: true
      required:
      - division
      - format
      - losses_to_relegation
      - played
      - promotion_target
      - rank
      - special_events
      - trend
      - won
    Group:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        join_code:
          type: string
        owner_id:
          type: string
          format: uuid
        admin_ids:
          type: array
          items:
            type: string
            format: uuid
        role:
          enum:
          - admin
          - member
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
        member_count:
          type: integer
        match_count:
          type: integer
          description: Confirmed matches.
        unread_count:
          type: integer
          description: The caller's unread notifications.
      required:
      - admin_ids
      - id
      - join_code
      - match_count
      - member_count
      - name
      - owner_id
      - role
      - unread_count
    GroupNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 3
          maxLength: 40
      required:
      - name
    GroupTable:
      type: object
      properties:
        label:
          type: string
        is_final:
          type: boolean
          description: The knockout has been drawn.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/GroupTableRow'
      required:
      - is_final
      - label
      - rows
    GroupTableRow:
      type: object
      properties:
        profile_id:
          type: string
          format: uuid
        display_name:
          type: string
        played:
          type: integer
        won:
          type: integer
        rack_difference:
          type: integer
        points:
          type: integer
        is_withdrawn:
          type: boolean
        is_qualifying:
          type: boolean
          description: Above the qualification line.
      required:
      - display_name
      - is_qualifying
      - is_withdrawn
      - played
      - points
      - profile_id
      - rack_difference
      - won
    Health:
      type: object
      properties:
        database:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
        redis:
          enum:
          - ok
          - unavailable
          type: string
          x-spec-enum-id: 5ac1dd1eaaeac543
      required:
      - database
      - redis
    InviteMembersRequest:
      type: object
      properties:
        entrant_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - entrant_ids
    JoinGroupRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
    Leaderboard:
      type: object
      properties:
        pro:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardRow'
        amateur:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardRow'
      required:
      - amateur
      - pro
    LeaderboardRow:
      type: object
      properties:
        played:
          type: integer
        won:
          type: integer
        golden_breaks:
          type: integer
        whitewashes:
          type: integer
        black_ball_losses:
          type: integer
        defaults:
          type: integer
        rank:
          type: integer
        profile_id:
          type: string
          format: uuid
        display_name:
          type: string
        current_streak:
          type: integer
          description: Negative for consecutive losses.
      required:
      - black_ball_losses
      - current_streak
      - defaults
      - display_name
      - golden_breaks
      - played
      - profile_id
      - rank
      - whitewashes
      - won
    LeaderboardSelection:
      type: object
      properties:
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        division:
          enum:
          - pro
          - amateur
          type: string
          x-spec-enum-id: a6852924b0e1d58d
      required:
      - division
      - format
    MarkReadRequest:
      type: object
      properties:
        ref_id:
          type: string
          format: uuid
          description: The id of a match or a tournament.
      required:
      - ref_id
    Match:
      type: object
      description: A match with its counted racks. It is the same for every member
        of the group.
      properties:
        id:
          type: string
          format: uuid
        group_id:
          type: string
          format: uuid
        player_a:
          allOf:
          - $ref: '#/components/schemas/Player'
          readOnly: true
        player_b:
          allOf:
          - $ref: '#/components/schemas/Player'
          readOnly: true
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        target:
          type: integer
        state:
          enum:
          - pending_start
          - live
          - awaiting_confirm
          - confirmed
          - disputed
          - void
          - declined
          type: string
          x-spec-enum-id: 6c376280aaf7d12a
        close_reason:
          enum:
          - declined
          - cancelled
          - expired
          - abandoned
          - admin_voided
          - member_left
          - entrant_withdrawn
          - fixture_reset
          - tournament_cancelled
          - ''
          type: string
          x-spec-enum-id: 51b638dfe4531d75
        score_a:
          type: integer
        score_b:
          type: integer
        winner_id:
          type: string
          format: uuid
          nullable: true
        by_default:
          type: boolean
        racks:
          type: array
          items:
            $ref: '#/components/schemas/Rack'
          readOnly: true
        last_undone_rack:
          allOf:
          - $ref: '#/components/schemas/Rack'
          nullable: true
          readOnly: true
        confirmed_a:
          type: boolean
        confirmed_b:
          type: boolean
        abandon_requested_by_id:
          type: string
          format: uuid
          nullable: true
        disputed_by_id:
          type: string
          format: uuid
          nullable: true
        dispute_reason:
          type: string
        admin_action:
          enum:
          - started
          - scored
          - confirmed
          - reopened
          - voided
          - ''
          type: string
          x-spec-enum-id: 55206f782ba5d42e
        admin:
          allOf:
          - $ref: '#/components/schemas/Player'
          nullable: true
          readOnly: true
        tournament_id:
          type: string
          format: uuid
          nullable: true
        tournament_fixture_id:
          type: string
          format: uuid
          nullable: true
        tournament_name:
          type: string
        fixture_label:
          type: string
        revision:
          type: integer
        score_revision:
          type: integer
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
          nullable: true
        started_at:
          type: string
          format: date-time
          nullable: true
        ended_at:
          type: string
          format: date-time
          nullable: true
        auto_confirm_at:
          type: string
          format: date-time
          nullable: true
        confirmed_at:
          type: string
          format: date-time
          nullable: true
      required:
      - abandon_requested_by_id
      - admin
      - admin_action
      - auto_confirm_at
      - by_default
      - close_reason
      - confirmed_a
      - confirmed_at
      - confirmed_b
      - created_at
      - dispute_reason
      - disputed_by_id
      - ended_at
      - expires_at
      - fixture_label
      - format
      - group_id
      - id
      - last_undone_rack
      - player_a
      - player_b
      - racks
      - revision
      - score_a
      - score_b
      - score_revision
      - started_at
      - state
      - target
      - tournament_fixture_id
      - tournament_id
      - tournament_name
      - winner_id
    MatchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Member:
      type: object
      properties:
        profile_id:
          type: string
          format: uuid
        display_name:
          type: string
        role:
          enum:
          - admin
          - member
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
        allowed_formats:
          type: array
          items:
            enum:
            - r3
            - r5
            - r7
            - r9
            - single
            type: string
            x-spec-enum-id: a370f1a6303f1e25
        division:
          type: object
          additionalProperties:
            type: string
        joined_at:
          type: string
          format: date-time
      required:
      - allowed_formats
      - display_name
      - division
      - joined_at
      - profile_id
      - role
    NextStep:
      type: object
      properties:
        kind:
          enum:
          - invited
          - wait_for_start
          - play
          - live
          - confirm
          - wait_for_confirmation
          - disputed
          - wait_for_match
          - wait_for_groups
          - withdrawn
          - eliminated
          - champion
          type: string
          x-spec-enum-id: bcdaa7dfff3bcfa2
        fixture:
          allOf:
          - $ref: '#/components/schemas/Fixture'
          nullable: true
          description: The viewer's next fixture.
        opponent:
          allOf:
          - $ref: '#/components/schemas/FixtureSlot'
          nullable: true
          description: The other slot of `fixture`.
        awaited_fixture:
          allOf:
          - $ref: '#/components/schemas/Fixture'
          nullable: true
          description: 'For `wait_for_match`: the match that has to finish first.'
        lives_left:
          type: integer
          nullable: true
          description: Double-Life only.
        final_rank:
          type: integer
          nullable: true
      required:
      - awaited_fixture
      - final_rank
      - fixture
      - kind
      - lives_left
      - opponent
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - invite
          - match_request
          - confirm
          - dispute
          type: string
          x-spec-enum-id: 768867b5796c5246
        message_key:
          enum:
          - tournament_invitation
          - match_requested
          - fixture_ready
          - confirmation_requested
          - match_disputed
          - admin_started
          - admin_confirmed
          - admin_reopened
          - admin_voided
          type: string
          x-spec-enum-id: b2c273479a5c37e3
        ref_id:
          type: string
          format: uuid
        group_id:
          type: string
          format: uuid
        group_name:
          type: string
        read:
          type: boolean
        created_at:
          type: string
          format: date-time
        actor:
          allOf:
          - $ref: '#/components/schemas/NotificationActor'
          nullable: true
        match:
          allOf:
          - $ref: '#/components/schemas/Match'
          nullable: true
        tournament:
          allOf:
          - $ref: '#/components/schemas/NotificationTournament'
          nullable: true
        outcome:
          enum:
          - pending
          - accepted
          - declined
          - cancelled
          - expired
          - closed
          - withdrawn
          - started
          - confirmed
          - disputed
          - reopened
          - void
          - superseded
          - null
          type: string
          x-spec-enum-id: 61d54b77f01a103b
          nullable: true
          description: Null when there is nothing to resolve.
      required:
      - actor
      - created_at
      - group_id
      - group_name
      - id
      - match
      - message_key
      - outcome
      - read
      - ref_id
      - tournament
      - type
    NotificationActor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
      required:
      - display_name
      - id
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    NotificationTournament:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          enum:
          - knockout
          - double_life
          - group_champ
          type: string
          x-spec-enum-id: efae0a5a1d16c868
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
      required:
      - format
      - id
      - name
      - type
    PatchedGroupNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 3
          maxLength: 40
    PatchedUpdateMemberRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - member
          type: string
          x-spec-enum-id: 13f41d897b84c2c5
        allowed_formats:
          type: array
          items:
            enum:
            - r3
            - r5
            - r7
            - r9
            - single
            type: string
            x-spec-enum-id: a370f1a6303f1e25
    PatchedUpdateProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 24
    Plan:
      type: object
      properties:
        id:
          enum:
          - free
          - player
          - club
          type: string
          x-spec-enum-id: d85174075641c93f
        max_match_count:
          type: integer
          nullable: true
          description: Null is unlimited.
        max_group_count:
          type: integer
          nullable: true
          description: Null is unlimited.
        max_member_count:
          type: integer
        max_entrant_count:
          type: integer
        can_create_tournaments:
          type: boolean
        can_export_standings:
          type: boolean
      required:
      - can_create_tournaments
      - can_export_standings
      - id
      - max_entrant_count
      - max_group_count
      - max_match_count
      - max_member_count
    Player:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        is_member:
          type: boolean
      required:
      - display_name
      - id
      - is_member
    PlayerStats:
      type: object
      properties:
        played:
          type: integer
        won:
          type: integer
        profile_id:
          type: string
          format: uuid
        display_name:
          type: string
        special_events:
          $ref: '#/components/schemas/SpecialEventCounts'
        current_streak:
          type: integer
          description: Negative for consecutive losses.
        best_streak:
          type: integer
        head_to_head:
          allOf:
          - $ref: '#/components/schemas/Record'
          nullable: true
          description: The caller's record against the player.
        recent_results:
          type: array
          items:
            $ref: '#/components/schemas/RecentResult'
          description: Newest first.
        formats:
          type: array
          items:
            $ref: '#/components/schemas/FormatStats'
          description: Most played first.
      required:
      - best_streak
      - current_streak
      - display_name
      - formats
      - head_to_head
      - played
      - profile_id
      - recent_results
      - special_events
      - won
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        email:
          type: string
        plan:
          enum:
          - free
          - player
          - club
          type: string
          x-spec-enum-id: d85174075641c93f
        free_matches_used:
          type: integer
        free_matches_left:
          type: integer
          nullable: true
          readOnly: true
          description: Null on a paid plan. A started, unconfirmed match counts as
            used.
        subscription:
          allOf:
          - $ref: '#/components/schemas/Subscription'
          nullable: true
          readOnly: true
      required:
      - display_name
      - email
      - free_matches_left
      - free_matches_used
      - id
      - plan
      - subscription
    PromotionTarget:
      type: object
      description: 'The shortest path to Pro: `win_count` wins in the next `match_count`
        matches.'
      properties:
        match_count:
          type: integer
        win_count:
          type: integer
      required:
      - match_count
      - win_count
    ProviderList:
      type: object
      properties:
        providers:
          type: array
          items:
            type: string
      required:
      - providers
    PurchaseRequest:
      type: object
      properties:
        store:
          type: string
          minLength: 1
          maxLength: 16
        purchase_token:
          type: string
          minLength: 1
          maxLength: 2048
      required:
      - purchase_token
      - store
    Rack:
      type: object
      properties:
        id:
          type: string
          format: uuid
        seq:
          type: integer
        winner_id:
          type: string
          format: uuid
        kind:
          enum:
          - normal
          - golden_break
          - whitewash
          - black_ball_loss
          type: string
          x-spec-enum-id: 6207a352193b3f91
        entered_by:
          type: string
          format: uuid
        client_id:
          type: string
        merged_client_ids:
          type: array
          items:
            type: string
        undone_by:
          type: string
          format: uuid
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - client_id
      - created_at
      - entered_by
      - id
      - kind
      - merged_client_ids
      - seq
      - undone_by
      - winner_id
    RecentResult:
      type: object
      properties:
        match_id:
          type: string
          format: uuid
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        is_win:
          type: boolean
        opponent_name:
          type: string
        score:
          type: integer
        opponent_score:
          type: integer
        confirmed_at:
          type: string
          format: date-time
      required:
      - confirmed_at
      - format
      - is_win
      - match_id
      - opponent_name
      - opponent_score
      - score
    Record:
      type: object
      properties:
        played:
          type: integer
        won:
          type: integer
      required:
      - played
      - won
    RecordRackRequest:
      type: object
      properties:
        client_id:
          type: string
          minLength: 1
          maxLength: 64
        winner_id:
          type: string
          format: uuid
        kind:
          enum:
          - normal
          - golden_break
          - whitewash
          - black_ball_loss
          type: string
          x-spec-enum-id: 6207a352193b3f91
          default: normal
        seq:
          type: integer
          minimum: 1
          nullable: true
          description: The rack number that the phone showed. Omit it to append the
            rack.
      required:
      - client_id
      - winner_id
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Session:
      type: object
      properties:
        token:
          type: string
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - profile
      - token
    SocialSignInRequest:
      type: object
      properties:
        provider:
          type: string
          minLength: 1
          maxLength: 16
        id_token:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          description: Required by Apple.
          maxLength: 256
        authorization_code:
          type: string
          minLength: 1
          description: Required by Apple.
          maxLength: 1024
      required:
      - id_token
      - provider
    SpecialEventCounts:
      type: object
      properties:
        golden_breaks:
          type: integer
        whitewashes:
          type: integer
        black_ball_losses:
          type: integer
        defaults:
          type: integer
      required:
      - black_ball_losses
      - defaults
      - golden_breaks
      - whitewashes
    StandingChange:
      type: object
      properties:
        profile_id:
          type: string
          format: uuid
        previous_division:
          enum:
          - pro
          - amateur
          type: string
          x-spec-enum-id: a6852924b0e1d58d
        previous_rank:
          type: integer
          nullable: true
        division:
          enum:
          - pro
          - amateur
          type: string
          x-spec-enum-id: a6852924b0e1d58d
        rank:
          type: integer
      required:
      - division
      - previous_division
      - previous_rank
      - profile_id
      - rank
    Subscription:
      type: object
      properties:
        store:
          type: string
        expires_at:
          type: string
          format: date-time
        will_renew:
          type: boolean
      required:
      - expires_at
      - store
      - will_renew
    Tournament:
      type: object
      properties:
        id:
          type: string
          format: uuid
        group_id:
          type: string
          format: uuid
        name:
          type: string
        type:
          enum:
          - knockout
          - double_life
          - group_champ
          type: string
          x-spec-enum-id: efae0a5a1d16c868
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        state:
          enum:
          - inviting
          - running
          - finished
          - cancelled
          type: string
          x-spec-enum-id: 9a497cb17d740218
        seeding:
          enum:
          - random
          - ranked
          - manual
          type: string
          x-spec-enum-id: ca4f2f7ded4519d6
        group_size:
          type: integer
          nullable: true
        champion_id:
          type: string
          format: uuid
          nullable: true
        champion_name:
          type: string
          nullable: true
        entrant_count:
          type: integer
          description: Those who play or, before Start, have accepted and are eligible.
        pending_count:
          type: integer
          description: Unanswered invitations.
        progress:
          $ref: '#/components/schemas/TournamentProgress'
        viewer:
          allOf:
          - $ref: '#/components/schemas/Entrant'
          nullable: true
          description: The caller, if they were invited.
        created_at:
          type: string
          format: date-time
        started_at:
          type: string
          format: date-time
          nullable: true
        ended_at:
          type: string
          format: date-time
          nullable: true
        next_step:
          allOf:
          - $ref: '#/components/schemas/NextStep'
          nullable: true
          description: Null if the caller takes no part or it is cancelled.
        start_blocker:
          allOf:
          - $ref: '#/components/schemas/Blocker'
          nullable: true
          description: Only while `inviting`.
        entrants:
          type: array
          items:
            $ref: '#/components/schemas/Entrant'
          description: By seed, then in the order picked.
        fixtures:
          type: array
          items:
            $ref: '#/components/schemas/Fixture'
          description: In bracket order. A decider is listed once it is needed.
        group_tables:
          type: array
          items:
            $ref: '#/components/schemas/GroupTable'
      required:
      - champion_id
      - champion_name
      - created_at
      - ended_at
      - entrant_count
      - entrants
      - fixtures
      - format
      - group_id
      - group_size
      - group_tables
      - id
      - name
      - next_step
      - pending_count
      - progress
      - seeding
      - start_blocker
      - started_at
      - state
      - type
      - viewer
    TournamentOptions:
      type: object
      properties:
        create_blocker:
          allOf:
          - $ref: '#/components/schemas/Blocker'
          nullable: true
        types:
          type: array
          items:
            $ref: '#/components/schemas/TournamentTypeOption'
        group_sizes:
          type: array
          items:
            type: integer
        default_group_size:
          type: integer
      required:
      - create_blocker
      - default_group_size
      - group_sizes
      - types
    TournamentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TournamentSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    TournamentPreview:
      type: object
      properties:
        match_count:
          type: integer
          description: Without a decider.
        has_possible_decider:
          type: boolean
        bracket_size:
          type: integer
        bye_count:
          type: integer
        group_sizes:
          type: array
          items:
            type: integer
        qualifier_count:
          type: integer
          description: 0 without groups.
      required:
      - bracket_size
      - bye_count
      - group_sizes
      - has_possible_decider
      - match_count
      - qualifier_count
    TournamentProgress:
      type: object
      properties:
        played:
          type: integer
        total:
          type: integer
          description: 0 before Start. Byes and walkovers are not matches; a decider
            adds one.
      required:
      - played
      - total
    TournamentPrompt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        group_id:
          type: string
          format: uuid
        name:
          type: string
        type:
          enum:
          - knockout
          - double_life
          - group_champ
          type: string
          x-spec-enum-id: efae0a5a1d16c868
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        state:
          enum:
          - inviting
          - running
          - finished
          - cancelled
          type: string
          x-spec-enum-id: 9a497cb17d740218
        seeding:
          enum:
          - random
          - ranked
          - manual
          type: string
          x-spec-enum-id: ca4f2f7ded4519d6
        group_size:
          type: integer
          nullable: true
        champion_id:
          type: string
          format: uuid
          nullable: true
        champion_name:
          type: string
          nullable: true
        entrant_count:
          type: integer
          description: Those who play or, before Start, have accepted and are eligible.
        pending_count:
          type: integer
          description: Unanswered invitations.
        progress:
          $ref: '#/components/schemas/TournamentProgress'
        viewer:
          allOf:
          - $ref: '#/components/schemas/Entrant'
          nullable: true
          description: The caller, if they were invited.
        created_at:
          type: string
          format: date-time
        started_at:
          type: string
          format: date-time
          nullable: true
        ended_at:
          type: string
          format: date-time
          nullable: true
        group_name:
          type: string
        next_step:
          $ref: '#/components/schemas/NextStep'
      required:
      - champion_id
      - champion_name
      - created_at
      - ended_at
      - entrant_count
      - format
      - group_id
      - group_name
      - group_size
      - id
      - name
      - next_step
      - pending_count
      - progress
      - seeding
      - started_at
      - state
      - type
      - viewer
    TournamentSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        group_id:
          type: string
          format: uuid
        name:
          type: string
        type:
          enum:
          - knockout
          - double_life
          - group_champ
          type: string
          x-spec-enum-id: efae0a5a1d16c868
        format:
          enum:
          - r3
          - r5
          - r7
          - r9
          - single
          type: string
          x-spec-enum-id: a370f1a6303f1e25
        state:
          enum:
          - inviting
          - running
          - finished
          - cancelled
          type: string
          x-spec-enum-id: 9a497cb17d740218
        seeding:
          enum:
          - random
          - ranked
          - manual
          type: string
          x-spec-enum-id: ca4f2f7ded4519d6
        group_size:
          type: integer
          nullable: true
        champion_id:
          type: string
          format: uuid
          nullable: true
        champion_name:
          type: string
          nullable: true
        entrant_count:
          type: integer
          description: Those who play or, before Start, have accepted and are eligible.
        pending_count:
          type: integer
          description: Unanswered invitations.
        progress:
          $ref: '#/components/schemas/TournamentProgress'
        viewer:
          allOf:
          - $ref: '#/components/schemas/Entrant'
          nullable: true
          description: The caller, if they were invited.
        created_at:
          type: string
          format: date-time
        started_at:
          type: string
          format: date-time
          nullable: true
        ended_at:
          type: string
          format: date-time
          nullable: true
      required:
      - champion_id
      - champion_name
      - created_at
      - ended_at
      - entrant_count
      - format
      - group_id
      - group_size
      - id
      - name
      - pending_count
      - progress
      - seeding
      - started_at
      - state
      - type
      - viewer
    TournamentTypeOption:
      type: object
      properties:
        type:
          enum:
          - knockout
          - double_life
          - group_champ
          type: string
          x-spec-enum-id: efae0a5a1d16c868
        name:
          type: string
        min_entrant_count:
          type: integer
        max_entrant_count:
          type: integer
          description: Under the plan of the group's owner.
        club_max_entrant_count:
          type: integer
      required:
      - club_max_entrant_count
      - max_entrant_count
      - min_entrant_count
      - name
      - type
    TransferOwnershipRequest:
      type: object
      properties:
        profile_id:
          type: string
          format: uuid
      required:
      - profile_id
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
      - email
    WithdrawEntrantRequest:
      type: object
      properties:
        profile_id:
          type: string
          format: uuid
      required:
      - profile_id
    Error:
      type: object
      required:
      - error
      properties:
        error:
          type: object
          required:
          - code
          - message
          properties:
            code:
              type: string
            message:
              type: string
            reason:
              description: 'With `subscription_required`: the plan limit that was
                reached.'
              type: string
              enum:
              - matches
              - groups
              - tournaments
              - entrants
              - export
            fields:
              type: object
              additionalProperties:
                type: array
                items:
                  type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request was refused or could not be served.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
