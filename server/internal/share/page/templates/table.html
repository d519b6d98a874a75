{{define "panels"}}
<section id="results">
  <h2>All results</h2>
  {{if gt (len .Reports) 1}}
  <p class="caption">Newest first, with the latest unit and range. A converted value has the reported one below it, and each flag follows its own report. <span class="scroll-hint">Swipe a table for earlier dates.</span></p>
  {{end}}
  {{range .Panels}}
  <div class="card panel">
    {{template "table" .Latest}}
    {{if .Earlier}}
    <details>
      <summary>{{formatCount .EarlierReportCount "more report" "more reports"}}</summary>
      {{range .Earlier}}{{template "table" .}}{{end}}
    </details>
    {{end}}
  </div>
  {{end}}
</section>
{{end}}

{{define "table"}}
<div class="scroller" role="region" tabindex="0" aria-label="{{.PanelName}}{{if gt .PartNumber 1}}, part {{.PartNumber}}{{end}}">
  <table>
    <thead>
      <tr>
        <th scope="col"><h3>{{.PanelName}}</h3></th>
        {{- range .Columns}}
        <th scope="col"><a href="#{{.Anchor}}" title="{{.Title}}">{{.Day}} <b>{{.Year}}</b></a></th>
        {{- end}}
      </tr>
    </thead>
    <tbody>
      {{- range .Rows}}
      <tr>
        <th scope="row"><div><b>{{template "short-name" .Heading}}</b> <small>{{or .RangeWithUnit .Heading.Unit}}{{template "general-range" .Heading}}</small></div></th>
        {{range .Cells}}<td>{{range .}}{{template "cell" .}}{{else}}<span class="missing" role="img" aria-label="No result">–</span>{{end}}</td>{{end}}
      </tr>
      {{- end}}
    </tbody>
  </table>
</div>
{{end}}

{{define "cell" -}}
{{with .PlainValue}}<div><span class="value">{{.}}</span></div>{{else}}{{template "annotated-cell" .}}{{end}}
{{- end}}

{{define "annotated-cell" -}}
<div>{{template "value" .}}
{{- with .UnitNote}} <small>{{.}}</small>{{end}}
{{- if .RangeNote}} <small>range {{.RangeNote}}{{template "general-range" .}}</small>{{end}}
{{- template "provenance" .}}</div>
{{- end}}
