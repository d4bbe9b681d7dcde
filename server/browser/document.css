.document {
  gap: 12px;
  width: 100%;
  max-width: 36rem;
  margin: 12px auto 0;
  line-height: 1.5;
}
.document h2,
.document li + li {
  margin-top: 8px;
}
.document p a {
  color: var(--blue);
  text-decoration: underline;
}
.document form {
  display: grid;
  gap: 12px;
}
.document label {
  color: var(--secondary);
}
.document input {
  width: 100%;
  min-height: 54px;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
}
.document .button {
  justify-content: center;
  min-height: 48px;
}
.document .error {
  color: var(--red);
}
.destructive {
  border-color: var(--red);
  background: var(--red);
  color: var(--page);
}
footer nav a {
  padding: 13px 8px;
  color: var(--secondary);
  font-size: 0.8125rem;
  text-decoration: underline;
}
