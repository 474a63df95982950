<resources>
    <string name="widget_blank">Abre la aplicación y elige un aeródromo.</string>
</resources>
