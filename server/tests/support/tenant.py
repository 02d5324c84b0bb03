"""An organization for one test, with methods that insert rows directly."""

import datetime as dt
from uuid import uuid4

import httpx
from sqlalchemy import insert, update

from aislemark.auth.sessions import create_session
from aislemark.catalog.models import Product, Store, StoreGroup
from aislemark.database import SyncedEntity
from aislemark.organizations.models import Organization
from aislemark.organizations.schemas import DEFAULT_SCORE_TARGETS
from aislemark.scope import open_scope
from aislemark.users.models import User
from aislemark.visits.models import Visit


class UserClient(httpx.AsyncClient):
    """An HTTP client that is signed in as one user."""

    def __init__(self, app, user_id, email, session_token):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {session_token}"},
        )
        self.user_id = user_id
        self.email = email
        self.session_token = session_token


class Tenant:
    def __init__(self, app, org_id):
        self.app = app
        self.org_id = org_id

    @classmethod
    async def create(cls, app):
        org_id = uuid4()
        async with app.state.engine.begin() as connection:
            await connection.execute(
                insert(Organization).values(
                    id=org_id,
                    name="Test organization",
                    time_zone="UTC",
                    currency="USD",
                    score_targets=DEFAULT_SCORE_TARGETS.model_dump(by_alias=True),
                )
            )
        return cls(app, org_id)

    def open_scope(self):
        return open_scope(self.app.state.engine, self.org_id)

    async def insert_entity(self, model, **values):
        """Inserts one row and returns its id."""
        async with self.open_scope() as scope:
            row = {"id": uuid4(), **values}
            if issubclass(model, SyncedEntity):
                row["updated_at"] = await scope.lock_changes()
            await scope.insert_rows(model, [row])
        return row["id"]

    async def fetch_rows(self, model, *conditions):
        async with self.open_scope() as scope:
            return (await scope.connection.execute(scope.select(model).where(*conditions))).all()

    async def fetch_row(self, model, row_id):
        [row] = await self.fetch_rows(model, model.id == row_id)
        return row

    async def create_user(self, role, **values):
        """Inserts a user and returns a client that is signed in as that user."""
        values = {"email": f"{uuid4().hex}@example.com", "display_name": f"Test {role}", **values}
        user_id = await self.insert_entity(User, role=role, **values)
        async with self.open_scope() as scope:
            session_token = await create_session(scope, self.app.state.settings, user_id)
        return UserClient(self.app, user_id, values["email"], session_token)

    async def set_time_zone(self, time_zone):
        async with self.open_scope() as scope:
            await scope.connection.execute(
                update(Organization).where(Organization.id == self.org_id), {"time_zone": time_zone}
            )

    async def create_group(self, name="Supermarkets"):
        return await self.insert_entity(StoreGroup, name=name)

    async def create_store(self, **values):
        defaults = {"code": uuid4().hex, "name": "Northgate Market"}
        return await self.insert_entity(Store, **defaults | values)

    async def create_product(self, **values):
        defaults = {"sku": uuid4().hex, "name": "Cola 600 ml", "category": "Soft drinks"}
        return await self.insert_entity(Product, **defaults | values)

    async def create_visit(self, store_id, rep_id, **values):
        defaults = {"date": dt.datetime.now(dt.UTC).date(), "status": "planned"}
        return await self.insert_entity(
            Visit, store_id=store_id, rep_id=rep_id, **defaults | values
        )
