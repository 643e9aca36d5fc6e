/** The name of every route in the sign-in flow starts with "SignIn". */
export function isSignInRoute(route: { name: string }): boolean {
  return route.name.startsWith('SignIn');
}
