from tests.factories import PASSWORD


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile(client, tokens):
    return await client.get(
        "/auth/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )
