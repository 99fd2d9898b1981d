name: iOS

on:
  pull_request:
  push:
    branches: [main]
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - name: Build an unsigned archive
        working-directory: ios
        run: >
          xcodebuild archive -workspace Constata.xcworkspace -scheme Constata
          -destination generic/platform=iOS -archivePath build/Constata.xcarchive
          CODE_SIGNING_ALLOWED=NO
      - uses: actions/upload-artifact@v6
        with:
          name: constata-ios
          path: ios/build/Constata.xcarchive
