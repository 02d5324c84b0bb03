export function RepNotice() {
  return (
    <>
      <h1>Use the phone app</h1>
      <p>
        The portal is for supervisors. Sign in to the Aislemark app on your
        phone to see your route.
      </p>
    </>
  );
}
