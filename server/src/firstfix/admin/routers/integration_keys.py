from uuid import UUID

from fastapi import APIRouter, Request, Response

from firstfix.admin.context import AdminDatabaseSession
from firstfix.admin.pages import redirect_with_message
from firstfix.integrations.keys import revoke_key

router = APIRouter()


@router.post("/integration-keys/{key_id}/revoke")
async def revoke_integration_key(
    request: Request, session: AdminDatabaseSession, key_id: UUID
) -> Response:
    await revoke_key(session, key_id)
    return redirect_with_message(request, "/admin/integration-key/list", "API key revoked.")
