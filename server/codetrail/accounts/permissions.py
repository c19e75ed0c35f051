from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from codetrail.accounts.models import STAFF_ROLES, Role, User

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


def _has_role(request: Request, *roles: Role) -> bool:
    return isinstance(request.user, User) and request.user.role in roles


class IsAdmin(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return _has_role(request, Role.ADMIN)


class IsStaff(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return _has_role(request, *STAFF_ROLES)


class IsAdminOrStaffReadOnly(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if request.method in SAFE_METHODS:
            return _has_role(request, *STAFF_ROLES)
        return _has_role(request, Role.ADMIN)


class IsParent(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return _has_role(request, Role.PARENT)


class IsAcademyMember(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return _has_role(request, *Role)


class IsStaffOrParentReadOnly(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if request.method in SAFE_METHODS:
            return _has_role(request, *Role)
        return _has_role(request, *STAFF_ROLES)
