#!/bin/bash
# Embeds the JavaScript bundle in a release build. A debug build loads it from Metro.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(cd "$SRCROOT/.." && pwd -P)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
export PROJECT_ROOT CLI_PATH
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
