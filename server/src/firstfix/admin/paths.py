ADMIN_PATH = "/admin"
LOGIN_PATH = "/admin/login"
# The back office's own assets, and those of sqladmin.
ASSET_PATH_PREFIXES = ("/admin/assets/", "/admin/statics/")
