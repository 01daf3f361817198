/** What runs beside the screens for as long as anyone is signed in. */
export function MemberServices() {
  return null;
}
