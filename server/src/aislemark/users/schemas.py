from aislemark.schemas import SyncedRecord
from aislemark.users.models import Role


class UserRecord(SyncedRecord):
    email: str
    display_name: str
    role: Role
    active: bool
