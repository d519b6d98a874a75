<!doctype html>
<html lang="en-SG">
{{template "head" .Title}}
<body>
  <header class="masthead">{{template "brand"}}</header>
  <main class="card message">
    <svg viewBox="-8 -8 40 40" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3.5 2"/></svg>
    <h1>{{.Title}}</h1>
    <p>{{.Body}}</p>
  </main>
</body>
</html>
