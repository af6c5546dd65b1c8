from chalkup.core.errors import ConflictError, ForbiddenError, NotFoundError


class AdminRequiredError(ForbiddenError):
    code = "admin_required"
    message = "Only a group admin can do that."


class OwnerRequiredError(AdminRequiredError):
    message = "Only the group’s owner can do that."


class FormatNotAllowedError(ForbiddenError):
    code = "format_not_allowed"


class GroupFullError(ForbiddenError):
    code = "group_full"
    message = "Group full (Club needed)"


class JoinCodeNotFoundError(NotFoundError):
    code = "code_not_found"
    message = "Code not found"


class OwnershipTransferRequiredError(ConflictError):
    code = "ownership_transfer_required"
    message = "The owner stays an admin until they hand the group to someone else."
