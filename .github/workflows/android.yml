name: Android

on:
  pull_request:
  push:
    branches: [main]
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Build the app bundle, signed if the keystore secrets are set
        working-directory: android
        env:
          KEYSTORE_BASE64: ${{ secrets.CONSTATA_KEYSTORE_BASE64 }}
          ORG_GRADLE_PROJECT_CONSTATA_KEYSTORE_PASSWORD: ${{ secrets.CONSTATA_KEYSTORE_PASSWORD }}
          ORG_GRADLE_PROJECT_CONSTATA_KEY_ALIAS: ${{ secrets.CONSTATA_KEY_ALIAS }}
          ORG_GRADLE_PROJECT_CONSTATA_KEY_PASSWORD: ${{ secrets.CONSTATA_KEY_PASSWORD }}
          ORG_GRADLE_PROJECT_CONSTATA_MAPS_API_KEY: ${{ secrets.CONSTATA_MAPS_API_KEY }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            export ORG_GRADLE_PROJECT_CONSTATA_KEYSTORE_PATH="$RUNNER_TEMP/release.keystore"
            base64 --decode <<< "$KEYSTORE_BASE64" > "$ORG_GRADLE_PROJECT_CONSTATA_KEYSTORE_PATH"
          fi
          ./gradlew bundleRelease
      - uses: actions/upload-artifact@v6
        with:
          name: constata-android
          path: android/app/build/outputs/bundle/release/app-release.aab
