#alerts {
  color: #111827;
  font:
    13px/20px PlusJakartaSans-Medium,
    sans-serif;

  h2 {
    margin: 16px 4px 8px;
    color: #065f46;
    font:
      12px PlusJakartaSans-ExtraBold,
      sans-serif;
    letter-spacing: 1px;
    text-transform: uppercase;
  }

  article {
    margin-bottom: 8px;
    padding: 12px 16px;
    border-radius: 16px;
    background: #ffffff;
  }

  time {
    float: right;
    margin-left: 12px;
    color: #5f6774;
  }

  p {
    margin: 0;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }

  p::first-line,
  button {
    font-family: PlusJakartaSans-Bold, sans-serif;
  }

  button {
    margin: 8px 8px 0 0;
    padding: 8px 14px;
    border: 0;
    border-radius: 999px;
    background: #d1fae5;
    color: #065f46;
    cursor: pointer;
  }
}
