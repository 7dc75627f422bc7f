<h2>Email</h2>
