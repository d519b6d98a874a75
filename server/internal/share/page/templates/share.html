<!doctype html>
<html lang="en-SG">
{{template "head" "Shared health reports"}}
<body><main>
  <h1>Shared health reports</h1>
  {{range .Reports}}
  <h2>{{.Title}}</h2>
  <p>{{.Summarize.Text}}</p>
  <ul>{{range .Results}}<li>{{.RawName}}: {{formatMeasurement .Measurement}}{{if .NeedsReview}} (unconfirmed){{end}}</li>{{end}}</ul>
  {{end}}
</main></body>
</html>
