#!/bin/bash
# Gives a debug build its entry point and plain HTTP on the local network, and refuses a release
# build whose server address is not HTTPS.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace DebugEntry -string "${DEBUG_ENTRY:-dev/index.phone}" "$info_plist"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist"
elif ! grep -Eqs "^(export +)?API_BASE_URL *= *[\"']?https://" "$SRCROOT/../.env"; then
  echo 'error: API_BASE_URL in .env must start with https:// for a release.' >&2
  exit 1
fi
