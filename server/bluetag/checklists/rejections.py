"""Rejections that outbox items and photo uploads share. The app displays each reason."""

from bluetag.checklists.models import Checklist
from bluetag.errors import ApiError


def build_access_error() -> ApiError:
    """Also used for an unknown checklist, so that a non-member cannot probe for ids."""
    return ApiError("access_removed", "You no longer have access to this project")


def require_not_deleted(checklist: Checklist) -> None:
    if checklist.deleted:
        raise ApiError("checklist_deleted", "The project team removed this checklist")


def require_not_submitted(checklist: Checklist) -> None:
    if checklist.is_submitted:
        raise ApiError("already_submitted", "This checklist was already submitted")
