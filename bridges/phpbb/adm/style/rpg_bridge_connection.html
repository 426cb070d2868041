{% include 'overall_header.html' %}

<h1>{{ lang('ACP_RPG_BRIDGE') }}</h1>
<p>{{ lang('RPG_BRIDGE_EXPLAIN') }}</p>

<form id="rpg_bridge" method="post" action="{{ U_ACTION }}">
  <fieldset>
    <legend>{{ lang('ACP_RPG_BRIDGE_CONNECTION') }}</legend>
    <p><label for="rpg_bridge_lines">{{ lang('RPG_BRIDGE_LINES') }}</label></p>
    <textarea id="rpg_bridge_lines" rows="5" readonly style="font-family: monospace">
website:
  bridge:
    url: {{ RPG_BRIDGE_URL }}
    secret: '{{ RPG_BRIDGE_SECRET }}'</textarea>
    <p>
      <strong
        >{{ RPG_BRIDGE_CONTACT ? lang('RPG_BRIDGE_CONTACT', RPG_BRIDGE_CONTACT) :
        lang('RPG_BRIDGE_NO_CONTACT') }}</strong
      >
    </p>
    <p>{{ lang('RPG_BRIDGE_SECRET_EXPLAIN') }}</p>
    <p>
      <input
        class="button2"
        type="submit"
        name="new_secret"
        value="{{ lang('RPG_BRIDGE_NEW_SECRET') }}"
      />
    </p>
  </fieldset>

  <fieldset>
    <legend>{{ lang('RPG_BRIDGE_MESSAGES') }}</legend>
    <p>{{ lang('RPG_BRIDGE_MESSAGES_' ~ RPG_BRIDGE_MESSAGES|upper) }}</p>
    {% if RPG_BRIDGE_MESSAGES == 'limited' %}
    <p>
      <input
        class="button1"
        type="submit"
        name="lift_limit"
        value="{{ lang('RPG_BRIDGE_LIFT_LIMIT') }}"
      />
    </p>
    {% endif %}
  </fieldset>
  {{ S_FORM_TOKEN }}
</form>

{% include 'overall_footer.html' %}
