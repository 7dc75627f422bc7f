const form = document.querySelector('form');

document.getElementById('show-password').addEventListener('change', ({ target }) => {
  form.elements.password.type = target.checked ? 'text' : 'password';
});

// The first submission consumes the link, so a second tap would show "already used".
form.addEventListener('submit', () => {
  form.querySelector('button').disabled = true;
});

window.addEventListener('pageshow', () => {
  form.querySelector('button').disabled = false;
});
