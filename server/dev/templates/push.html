<h2>Pushes</h2>
