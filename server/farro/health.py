"""The health route, for load balancers and start-up scripts."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from farro.database import DatabaseDependency
from farro.errors import describe_errors
from farro.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def check_health(database: DatabaseDependency) -> HealthResponse:
    """Succeeds while the server can query its database."""
    await database.exec(select(1))
    return HealthResponse(status="ok")
