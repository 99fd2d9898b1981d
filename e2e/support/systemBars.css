/* Draws the status bar and home indicator in the safe-area insets, to show any overlap. */
#root::before,
#root::after,
body:has(#root)::after {
  position: fixed;
  z-index: 2147483647;
  overflow: hidden;
}

#root::before,
#root::after {
  top: 0;
  height: env(safe-area-inset-top);
  color: #ffffff;
  font: 15px / env(safe-area-inset-top) Inter-SemiBold;
}

#root::before {
  content: '9:41';
  left: 9%;
}

/* The glyphs cellular, wifi and battery-full. */
#root::after {
  content: '\f208\f631\f187';
  right: 6%;
  font-family: Ionicons;
  letter-spacing: 5px;
}

body:has(#root)::after {
  content: '';
  inset: auto 33% min(8px, env(safe-area-inset-bottom) - 10px);
  height: 5px;
  border-radius: 3px;
  background: #808790;
}
