#!/bin/bash
# An Xcode build phase. It edits the built Info.plist, before the app is signed.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

edit_info_plist() {
  /usr/libexec/PlistBuddy -c "$1" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

edit_info_plist "Set :CFBundleShortVersionString $("$NODE_BINARY" -p "require('./app.json').version")"
edit_info_plist "Set :CFBundleVersion $("$NODE_BINARY" -p "String(require('./app.json').buildNumber)")"

if [[ "$CONFIGURATION" == Release ]]; then
  "$NODE_BINARY" scripts/checkReleaseSettings.mjs ios
  # Only debug builds reach Metro and the development backend over cleartext HTTP.
  edit_info_plist "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false"
fi
