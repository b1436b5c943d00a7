from doorpath.routing import create_blueprint

blueprint = create_blueprint("addresses", __name__)
