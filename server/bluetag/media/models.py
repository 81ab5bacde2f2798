from datetime import datetime

from sqlalchemy import ForeignKey, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bluetag.auth.models import User
from bluetag.checklists.models import Checklist
from bluetag.database import Model
from bluetag.projects.models import ProjectRow, create_change_index


class ReferenceImage(Model):
    __tablename__ = "reference_images"

    id: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    media_type: Mapped[str]


class ProjectReferenceImage(ProjectRow):
    """Delivers a reference image to a project, and lets its members download the bytes."""

    __tablename__ = "project_reference_images"
    __table_args__ = (
        PrimaryKeyConstraint("reference_image_id", "project_id"),
        create_change_index(),
    )

    reference_image_id: Mapped[str] = mapped_column(ForeignKey(ReferenceImage.id))


class PhotoUpload(Model):
    """Binds a photo id to its first uploader, checklist and hash."""

    __tablename__ = "photo_uploads"

    id: Mapped[str] = mapped_column(primary_key=True)
    checklist_id: Mapped[str] = mapped_column(ForeignKey(Checklist.id))
    uploaded_by: Mapped[str] = mapped_column(ForeignKey(User.id))
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    # Null once the file has been removed as an orphan.
    stored_at: Mapped[datetime | None]


class Photo(ProjectRow):
    """An upload that a photo_meta item attached to a question."""

    __tablename__ = "photos"
    __table_args__ = (create_change_index(),)

    id: Mapped[str] = mapped_column(ForeignKey(PhotoUpload.id), primary_key=True)
    checklist_id: Mapped[str] = mapped_column(ForeignKey(Checklist.id), index=True)
    question_id: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    taken_by: Mapped[str] = mapped_column(ForeignKey(User.id))
    captured_at: Mapped[datetime]
    received_at: Mapped[datetime]
    deleted: Mapped[bool]
