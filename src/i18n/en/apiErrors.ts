export const apiErrors = {
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  database_unavailable: 'The server is busy or being updated. Try again in a few minutes.',
  server_busy: 'The server is busy. Try again in a moment.',
  media_store_unavailable: 'The server cannot reach its files. Try again in a few minutes.',
  request_timeout: 'The connection stalled. Check your signal and try again.',
  internal_error: 'The server ran into an error. Try again, and tell your office if it persists.',
  http_error: 'The server did not understand the request. Update FirstFix, or ask your office.',
  stale_epoch: 'The server was restored from a backup. This phone is sending your work again.',

  invalid_credentials: 'Wrong e-mail or password. Check both and try again.',
  wrong_password: 'This is not your current password.',
  too_many_attempts: 'Too many attempts. Wait 15 minutes, then try again.',
  session_expired: 'Your session has expired. Sign in again to continue; your work is safe.',
  unauthorized: 'The server did not accept your sign-in. Try again, or sign out and back in.',
  self_install_disabled: 'Self-install is not enabled for your account. Ask your supplier.',
  forbidden: 'Your account is not allowed to do this. Ask your office.',

  not_found: 'The server no longer has this for you. Sync, then ask your office if it persists.',
  invalid_request: 'The server refused something that was entered. Correct it, or ask your office.',
  unknown_reference:
    'The server does not know the company, vehicle, device or kit used here. Ask your office.',
  version_conflict: 'Your office changed this order. Open it to see what changed.',
  order_finished: 'This order is completed or cancelled, so its tracker can no longer be changed.',
  device_not_linked: 'This tracker is no longer linked to the order. Add it again to continue.',
  gateway_address_missing: 'The server has no address to give to trackers yet. Ask your office.',
  fleet_platform_missing: 'This company no longer has a fleet platform address. Ask your office.',
  completion_refused: 'The server found something missing. Open the order and complete it again.',
  order_not_synced: 'The report is available once this order has synced.',
  files_missing: 'The server is still missing some photos or documents. They are being sent again.',

  file_too_large: 'This file is too large for the server. Replace it with a smaller one.',
  unsupported_file_type: 'The server cannot read this file. Replace it with a PDF or a picture.',
  checksum_mismatch: 'This file arrived damaged. Retry, or replace it.',
  file_missing: 'This file is no longer on the phone, so it cannot be uploaded. Replace it.',
  download_failed: 'The server could not send this file. Try again in a moment.',
  viewer_unavailable:
    'No app on this phone can open this file. Install a viewer for it, then try again.',
} as const;
