#!/bin/sh
# Xcode build phase: builds the offline document page into the app bundle.
set -e

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/build-webview.mjs --output "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/webview"
