.sponsors {
  flex-wrap: wrap;
  justify-content: center;
}
.sponsors small {
  width: 100%;
}
.sponsors img {
  max-width: 100%;
  max-height: 56px;
  border-radius: 8px;
  background: #fff;
}
