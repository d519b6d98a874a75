<!doctype html>
<html lang="en-SG">
{{template "head" .Title}}
<body><main><h1>{{.Title}}</h1><p>{{.Body}}</p></main></body>
</html>
