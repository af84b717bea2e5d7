#!/bin/bash
# Xcode build phase: bundles index.ts with Expo's CLI. A Debug build loads it from Metro instead.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then source "$PROJECT_DIR/.xcode.env.local"; fi

PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT CLI_PATH ENTRY_FILE="$PROJECT_ROOT/index.ts" BUNDLE_COMMAND=export:embed
bundle_script=../node_modules/react-native/scripts/react-native-xcode.sh

if [[ "$CONFIGURATION" = Debug ]]; then
  SKIP_BUNDLING=1 "$bundle_script"
elif [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  /bin/bash ../node_modules/@sentry/react-native/scripts/sentry-xcode.sh "$bundle_script"
else
  "$bundle_script"
fi
