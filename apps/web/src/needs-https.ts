/** Browsers keep their storage locks, camera and location from a page that is on plain HTTP. */
export function sayHttpsIsNeeded(): void {
  const heading = document.createElement('h1');
  heading.textContent = 'This app needs HTTPS';
  const advice = document.createElement('p');
  advice.textContent =
    'On a plain http address, the browser cannot keep your work safe offline or use the camera. Ask your admin for the address that starts with https.';

  const notice = document.createElement('main');
  notice.style.cssText = 'margin: auto; padding: 24px; max-width: 28em; font: 17px/1.4 system-ui';
  notice.append(heading, advice);
  document.querySelector('#root')?.replaceChildren(notice);
}
