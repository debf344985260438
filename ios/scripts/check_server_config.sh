#!/bin/sh
# An Xcode build phase. It refuses a stale SERVER_URL, and limits a release build to HTTPS.
set -eu

if ! cmp -s "$SRCROOT/../.env.phone" "$PODS_ROOT/phone.env.lock"; then
  echo "error: .env.phone is missing or has changed. Run 'pod install' in ios/." >&2
  exit 1
fi

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

if [ "$SERVER_SCHEME" != https ]; then
  echo "error: SERVER_URL must use HTTPS in a release build; its scheme is $SERVER_SCHEME." >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
