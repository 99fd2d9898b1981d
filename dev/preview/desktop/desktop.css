.desktop {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: safe center;
  padding: 0 32px;
  overflow: auto;
  color-scheme: light dark;
  color: light-dark(#121820, #f2f4f7);
  background: light-dark(#dfe3ea, #22272f);
  font: 15px/1.5 Inter-Regular;

  aside {
    flex: 0 0 250px;
  }

  h1 {
    margin: 0 0 8px;
    font: 32px Inter-Bold;
    letter-spacing: -0.6px;
  }

  h2 {
    margin: 28px 0 8px;
    font: 15px Inter-SemiBold;
  }

  p {
    margin: 0 0 12px;
    color: light-dark(#4b525c, #a9b1bc);
  }

  code,
  button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin-top: 8px;
    padding: 13px 16px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#ffffff, #0e1116);
    font: 15px Inter-Medium;
  }

  code {
    user-select: all;
  }

  button {
    color: light-dark(#085ca7, #83b8ea);
    font-family: Inter-SemiBold;
    cursor: pointer;

    &:active {
      opacity: 0.65;
    }
  }
}

.phone {
  display: flex;
  flex: 0 0 390px;
  flex-direction: column;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border: 10px solid #05070a;
  border-radius: 38px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);

  iframe {
    flex: 1;
    border: 0;
  }
}

.phone-status-bar {
  height: 30px;
  background: radial-gradient(circle at 50% 60%, #05070a 7px, transparent 8px)
    light-dark(#085ca7, #0b3a66);
}
