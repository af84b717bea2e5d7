#!/bin/bash
# Xcode build phase: lets a Debug build, and no other, reach Metro and the dev server over http.
set -e
[[ "$CONFIGURATION" = Debug ]] || exit 0

built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$built_plist"
plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the dev server on your computer.' "$built_plist"
